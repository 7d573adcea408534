import type { RoundCustomer } from '@core/api/round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListRow, SearchBar, Sheet } from '@/components/ui';
import { useRoundCustomers } from '@/hooks/useRound';
import { currentRound } from '@/services/round/device';
import type { CashItem } from '@/services/round/sync-item';

import { whereabouts } from './words';

const SHOWN_MATCHES = 6;

/** For cash whose customer the server does not know, as when it was restored from a backup older than they are. */
export function MoveCash({ item, onClose }: { item: CashItem; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [chosen, setChosen] = useState<RoundCustomer | null>(null);
  const matches = useRoundCustomers({ q }).data ?? [];
  if (chosen) {
    return (
      <ConfirmDialog
        title={t('round.queue.moveConfirm', { amount: item.payload.amount, name: chosen.name })}
        message={whereabouts(t, chosen)}
        confirmLabel={t('round.queue.resend')}
        onConfirm={() => currentRound().resend(item, { payload: { ...item.payload, customerId: chosen.id } })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('round.queue.move')} onClose={onClose}>
      <SearchBar label={t('round.queue.moveSearch')} value={q} onChange={setQ} />
      {matches.slice(0, SHOWN_MATCHES).map((customer) => (
        <ListRow
          key={customer.id}
          title={customer.name}
          subtitle={whereabouts(t, customer)}
          onPress={() => setChosen(customer)}
        />
      ))}
    </Sheet>
  );
}
