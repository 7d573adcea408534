/** A file to upload: a picker's or camera's result, or bytes in a browser. */
export type UploadFile = { uri: string; name: string; type: string } | Blob;

/** React Native streams a file from its `uri` when given such an object in place of a Blob. */
export function appendFile(form: FormData, file: UploadFile): Promise<void> {
  form.append('file', file as Blob);
  return Promise.resolve();
}
