import { acceptInboxItem } from '@core/api/inbox';
import { formatWhole } from '@core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EffectSubmit } from '@/components/actions/EffectSubmit';
import { KeyValue, NumberField } from '@/components/ui';
import { useLedgerAction } from '@/hooks/useLedgerAction';

import type { InboxItem } from './inbox-item';

/** Accepts the value that was read, or a corrected one, with its effect on the balance in view. */
export function AcceptPhoto({ item }: { item: InboxItem }): ReactElement {
  const { t } = useTranslation();
  const action = useLedgerAction({
    endpoint: acceptInboxItem,
    params: { id: item.id },
    initial: { value: item.reading?.value ?? item.ocrValue },
    onDone: () => undefined,
  });
  return (
    <>
      <NumberField
        large
        selectTextOnFocus
        label={t('readings.review.value')}
        suffix="m³"
        {...action.form.field('value')}
      />
      {item.previousValue !== null && (
        <KeyValue label={t('readings.previous')} value={formatWhole(item.previousValue)} />
      )}
      <EffectSubmit action={action} submitLabel={t('channels.inbox.accept')} />
    </>
  );
}
