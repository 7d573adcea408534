import { LIST_LIMITS } from '@core/customer-list';
import { Refusal } from '@core/refusal';
import { getDocumentAsync } from 'expo-document-picker';

import { newId } from '@/lib/id';

import type { UploadFile } from './upload-part';

export type PickedList = { id: string; name: string; file: UploadFile };

/**
 * Asks for a customer list and keeps a copy, so that what is confirmed is what was previewed. Any type
 * can be chosen, since phones label a CSV file that came by chat in many ways.
 */
export async function pickList(): Promise<PickedList | null> {
  const asset = (await getDocumentAsync({ base64: false, copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const { name, uri, size = 0, mimeType = 'application/octet-stream' } = asset;
  if (size > LIST_LIMITS.bytes) throw new Refusal('list_too_large');
  const file = asset.file ? new Blob([await asset.file.arrayBuffer()]) : { uri, name, type: mimeType };
  return { id: newId(), name, file };
}
