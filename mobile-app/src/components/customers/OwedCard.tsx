import type { Customer } from '@core/api/customers';
import type { Debt } from '@core/ledger/account';
import { formatRupiah, sum } from '@core/money';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, KeyValue, Text } from '@/components/ui';

import { StatusBadge } from './StatusBadge';

const DEBTS_NAMED = 4;

type OwedCardProps = { customer: Customer; debts: Debt[]; children?: ReactNode };

/** What the customer owes, what for, and the two things an officer comes to do. */
export function OwedCard({ customer, debts, children }: OwedCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, balance, status, erasedAt } = customer;
  const older = debts.slice(0, -DEBTS_NAMED);
  return (
    <Card>
      <View>
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="label" tone="slate">
            {t(balance < 0 ? 'customers.owed.credit' : 'customers.owed.title')}
          </Text>
          <StatusBadge status={status} />
        </View>
        <Text testID="balance" variant="figure" tone={balance < 0 ? 'green' : 'ink'}>
          {formatRupiah(Math.abs(balance))}
        </Text>
        {balance <= 0 && (
          <Text tone="slate">{t(balance < 0 ? 'customers.owed.creditHint' : 'customers.owed.nothing')}</Text>
        )}
      </View>
      {debts.length > 0 && (
        <View className="gap-1">
          {older.length > 0 && (
            <KeyValue
              label={t('customers.owed.older')}
              value={formatRupiah(sum(older, ({ amount }) => amount))}
            />
          )}
          {debts.slice(-DEBTS_NAMED).map(({ seq, kind, period, amount }) => (
            <KeyValue
              key={seq}
              label={kind === 'bill' ? t('bills.title', { period }) : t(`customers.statement.kinds.${kind}`)}
              value={formatRupiah(amount)}
            />
          ))}
        </View>
      )}
      <View className="gap-2">
        {balance > 0 && (
          <Button
            icon={Banknote}
            label={t('customers.collect')}
            onPress={() => router.navigate(`/collect/${id}`)}
          />
        )}
        {!erasedAt && (
          <Button
            icon={Camera}
            variant={balance > 0 ? 'secondary' : 'primary'}
            label={t('customers.readMeter')}
            onPress={() => router.navigate(`/read/${id}`)}
          />
        )}
        {children}
      </View>
    </Card>
  );
}
