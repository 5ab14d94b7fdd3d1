// Builds the iOS and Android release bundles, compiles them with Hermes, and checks their contents.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|e2e)[/\\]|\.test\.|node_modules[/\\]react-(native-web|dom)[/\\]/;
const FORBIDDEN_TEXT_PATTERN =
  /(player|manager|admin|operator)@example\.com|\b(4242 ?){4}\b|\b4000 ?0000 ?0000 ?0\d\d[1-9]\b/;

function buildBundle(platform) {
  const bundlePath = `build/${platform}.js`;
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...flags]);
  return bundlePath;
}

function verifyBundleContents(bundlePath) {
  const { sections } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sources = sections.flatMap(section => section.map.sources);
  const forbiddenSource = sources.find(source =>
    FORBIDDEN_SOURCE_PATTERN.test(relative('.', source)),
  );
  const forbiddenText = readFileSync(bundlePath, 'utf8').match(FORBIDDEN_TEXT_PATTERN)?.[0];
  if (forbiddenSource ?? forbiddenText) {
    throw new Error(`${bundlePath} must not contain ${forbiddenSource ?? forbiddenText}`);
  }
}

function compileBytecode(bundlePath) {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  // The same flags as React Native's Gradle plugin.
  execFileSync(hermescPath, [
    '-w',
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return bytecodePath;
}

mkdirSync('build', { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = buildBundle(platform);
  verifyBundleContents(bundlePath);
  const bytecodePath = compileBytecode(bundlePath);
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB`);
}
