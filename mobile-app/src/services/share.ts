import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export type SharedFile = { name: string; mimeType: string; content: string | Uint8Array<ArrayBuffer> };

/** Hands text to the share sheet. A browser that has none copies it instead, and says so. */
export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

/** Hands a file to the share sheet. A browser downloads it. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
