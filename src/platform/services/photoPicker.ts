export type PhotoPickerResult =
  /** `formData` holds the photo in its `file` part. */
  { status: 'picked'; formData: FormData } | { status: 'cancelled' | 'denied' | 'failed' };

export type PhotoPicker = {
  pickPhoto(): Promise<PhotoPickerResult>;
};
