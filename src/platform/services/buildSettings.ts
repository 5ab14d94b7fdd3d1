/** Values fixed when the app is built. A missing key is an empty string. */
export type BuildSettings = {
  apiUrl: string;
};
