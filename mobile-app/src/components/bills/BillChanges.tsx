import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, Timeline } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/lib/join-facts';
import { staffName } from '@/lib/names';

import type { BillDetail } from './bill-detail';

export function BillChanges({ bill: { changes, staff } }: { bill: BillDetail }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (changes.length === 0) return null;
  const newestFirst = [...changes].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  return (
    <Section title={t('bills.changes.title')} testID="changes">
      <Timeline
        entries={newestFirst.map(({ id, kind, chargeBefore, chargeAfter, note, createdBy, createdAt }) => ({
          id,
          title: t(`bills.changes.${kind}`),
          when: joinFacts(format.instant(createdAt), staffName(t, staff, createdBy)),
          details: [t('bills.changes.amounts', { before: chargeBefore, after: chargeAfter }), note],
        }))}
      />
    </Section>
  );
}
