import type { CustomerLabel } from '@core/api/customers';
import type { ErasureStatus } from '@core/api/privacy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox, Choices, Notice, Sheet, Submit } from '@/components/ui';
import { useErasure } from '@/hooks/useErasure';

type EraseSheetProps = { customer: CustomerLabel; status: ErasureStatus; onClose: () => void };

export function EraseSheet({ customer, status, onClose }: EraseSheetProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'accounts.privacy.resident' });
  const { form, isReady, isWhole, sendsNotice, noticeFailed } = useErasure(customer.id, status, onClose);
  const { balance, canDelete, canBeTold, stage } = status;
  const whole = canDelete ? 'delete' : 'all';
  return (
    <Sheet
      title={t('sheet', { name: customer.name })}
      onClose={onClose}
      footer={<Submit danger form={form} submitLabel={t('confirm')} disabled={!isReady} />}
    >
      {stage === 'intact' && (
        <Choices
          label={t('extent')}
          options={[
            { value: 'whole', label: t(whole), hint: t(`${whole}Hint`) },
            { value: 'contact', label: t('contact'), hint: t('contactHint') },
          ]}
          {...form.field('extent')}
        />
      )}
      {isWhole && balance > 0 && (
        <Choices
          label={t('debt', { amount: balance })}
          options={[
            { value: 'keep', label: t('keep'), hint: t('keepHint') },
            { value: 'write_off', label: t('writeOff'), hint: t('writeOffHint') },
          ]}
          {...form.field('debt')}
        />
      )}
      {isWhole && balance < 0 && <Notice tone="warning" message={t('credit', { amount: -balance })} />}
      {sendsNotice && stage === 'intact' && !noticeFailed && (
        <Notice message={t(canBeTold ? 'willBeTold' : 'tellThem')} />
      )}
      {noticeFailed && <Checkbox label={t('toldInPerson')} {...form.field('toldInPerson')} />}
      <Checkbox label={t('understood')} {...form.field('isUnderstood')} />
    </Sheet>
  );
}
