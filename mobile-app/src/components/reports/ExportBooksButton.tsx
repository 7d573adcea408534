import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/i18n/language';
import { shareBooks } from '@/services/exports';

/** `onDone` is called once the file has been handed over. */
export function ExportBooksButton({ onDone }: { onDone?: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  return (
    <Button
      variant="secondary"
      icon={Download}
      label={t('reports.books')}
      onPress={() => shareBooks(`${t('reports.booksFile')}-${format.today()}`, language).then(onDone)}
    />
  );
}
