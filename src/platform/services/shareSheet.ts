export type SharedImage = {
  /** A PNG as a `data:` URI. */
  dataUri: string;
  /** Without an extension. */
  fileName: string;
};

/** Both functions also resolve when the user dismisses the sheet. */
export type ShareSheet = {
  shareText(message: string): Promise<void>;
  shareImage(image: SharedImage): Promise<void>;
};
