import type { Customer } from '@core/api/customers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, KeyValue, Section } from '@/components/ui';

type ProfileCardProps = { customer: Customer; tariffName?: string; meterValue?: number };

export function ProfileCard({ customer, tariffName, meterValue }: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const facts = [
    [t('customers.customerNo'), customer.customerNo],
    [t('customers.address'), customer.address],
    [t('customers.whatsapp'), customer.whatsapp],
    [t('tariffs.one'), tariffName],
    [t('customers.meterNo'), customer.meterNo],
    [t('customers.meterValue'), meterValue?.toString()],
  ] as const;
  return (
    <Section title={t('customers.profile')}>
      <Card>
        {facts.map(([label, value]) => (
          <KeyValue key={label} label={label} value={value || '–'} />
        ))}
      </Card>
    </Section>
  );
}
