import { closeUtility } from '@core/api/privacy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportBooksButton } from '@/components/reports/ExportBooksButton';
import { UnsentNotice } from '@/components/settings/UnsentNotice';
import { FormSheet, Notice, TextField } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useSession } from '@/hooks/useSession';
import { toast } from '@/lib/toast';
import { closeForGood } from '@/services/leave';

import { GoesAndStays } from './GoesAndStays';

/** Closing is offered only once the books have been exported. */
export function CloseUtilitySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { utility } = useSession();
  const [isExported, setExported] = useState(false);
  const form = useForm({
    schema: closeUtility.body,
    initial: { confirmName: '' },
    onSubmit: ({ confirmName }) =>
      closeForGood(confirmName).then(() => toast(t('accounts.privacy.closing.done'))),
  });
  return (
    <FormSheet
      danger
      title={t('accounts.privacy.closing.title')}
      submitLabel={t('accounts.privacy.closing.confirm')}
      disabled={!isExported}
      form={form}
      onClose={onClose}
    >
      <GoesAndStays of="closing" />
      <UnsentNotice />
      <Notice
        tone="warning"
        title={t('accounts.privacy.forGood')}
        message={t('accounts.privacy.closing.exportFirst')}
      />
      <ExportBooksButton onDone={() => setExported(true)} />
      {isExported && (
        <TextField
          label={t('accounts.privacy.closing.typeName')}
          hint={utility.name}
          autoCorrect={false}
          {...form.field('confirmName')}
        />
      )}
    </FormSheet>
  );
}
