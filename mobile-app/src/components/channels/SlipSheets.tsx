import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { shareFile } from '@/services/share';

export type SlipSheetsProps = { page: string; period: string; printLabel: string };

/** Printing is a browser's job, so the phone app hands the page on as a file. */
export function SlipSheets({ page, period, printLabel }: SlipSheetsProps): ReactElement {
  const { t } = useTranslation();
  const share = (): Promise<void> =>
    shareFile({ name: `slip-${period}.html`, mimeType: 'text/html', content: page });
  return (
    <>
      <Button icon={Printer} label={printLabel} onPress={share} />
      <Notice message={t('channels.slips.shareHint')} />
    </>
  );
}
