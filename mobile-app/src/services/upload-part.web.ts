import type { UploadFile } from './upload-part';

export async function appendFile(form: FormData, file: UploadFile): Promise<void> {
  if (file instanceof Blob) form.append('file', file);
  else form.append('file', await (await fetch(file.uri)).blob(), file.name);
}
