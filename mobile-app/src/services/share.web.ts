import { t } from 'i18next';

import { toast } from '@/lib/toast';

import type { SharedFile } from './share';

export async function shareText(text: string): Promise<void> {
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(text);
    toast(t('common.copied'));
    return;
  }
  await navigator.share({ text }).catch((error: unknown) => {
    const closedByUser = error instanceof DOMException && error.name === 'AbortError';
    if (!closedByUser) throw error;
  });
}

export function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // The browser reads the address after the click returns.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return Promise.resolve();
}
