module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    [
      'module-resolver',
      {
        alias: {
          '@data': './src/data',
          '@domain': './src/domain',
          '@platform': './src/platform',
          '@test': './test',
          '@ui': './src/ui',
        },
      },
    ],
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
