type PhotoUploadOptions = { body: { file: string }; bodySerializer(): FormData };

/** Returns the request options that send a PhotoPicker's form data as the body. */
export function buildPhotoUpload(formData: FormData): PhotoUploadOptions {
  // The generated types describe a file part as a string; the serializer replaces it.
  return { body: { file: '' }, bodySerializer: () => formData };
}
