import { dayOf } from '@core/period';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, Timeline } from '@/components/ui';
import type { CustomerHistory } from '@/hooks/useCustomerHistory';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';
import { joinFacts } from '@/lib/join-facts';
import { staffName } from '@/lib/names';

export function InstallationHistory({
  history: { customer, events, staff },
}: {
  history: CustomerHistory;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const addedOn = dayOf(customer.createdAt, useSession().utility.timezone);
  const entries = events.map((event) => ({
    id: event.id,
    date: event.date,
    title: t(`customers.timeline.${event.type}`),
    when: joinFacts(format.day(event.date), staffName(t, staff, event.createdBy)),
    details: [
      event.oldMeterFinalReading !== null &&
        t('customers.timeline.endedAt', { value: event.oldMeterFinalReading }),
      event.meterStartReading !== null &&
        t('customers.timeline.startsAt', { value: event.meterStartReading }),
      event.note,
    ],
  }));
  entries.push({
    id: customer.id,
    date: addedOn,
    title: t('customers.timeline.added'),
    when: format.day(addedOn),
    details: [t('customers.timeline.startsAt', { value: customer.initialReading })],
  });
  return (
    <Section title={t('customers.timeline.title')} testID="timeline">
      <Timeline entries={entries.sort((a, b) => b.date.localeCompare(a.date))} />
    </Section>
  );
}
