export type SharedImage = {
  /** A PNG as a `data:` URI. */
  dataUri: string;
  /** Without an extension. */
  fileName: string;
};

/** Each function also resolves when the user dismisses the sheet. */
export type ShareSheet = {
  shareText(message: string): Promise<void>;
  shareImage(image: SharedImage): Promise<void>;
  shareJsonFile(file: { content: unknown; fileName: string }): Promise<void>;
};
