import { formatRupiah } from '@core/money';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SendBill } from '@/components/channels/SendBill';
import { Button, Card, KeyValue, Notice, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

import type { BillDetail } from './bill-detail';
import { BillBadge, SendBadge } from './BillBadges';

export function BillSummary({ bill }: { bill: BillDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { customer, remaining, status, dueDate } = bill;
  const isLate = remaining > 0 && dueDate < format.today();
  return (
    <Card>
      <View>
        <Text variant="label" tone="slate">
          {t('customers.owed.title')}
        </Text>
        <Text testID="remaining" variant="figure">
          {formatRupiah(remaining)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <BillBadge status={status} />
        <SendBadge status={bill.sendStatus} />
      </View>
      <View className="gap-1">
        <KeyValue label={t('bills.issued')} value={format.instant(bill.issuedAt)} />
        {status !== 'void' && (
          <KeyValue label={t('bills.dueDate')} value={format.day(dueDate)} tone={isLate ? 'red' : 'ink'} />
        )}
      </View>
      <Notice
        message={customer.balance > remaining ? t('bills.laterBills', { amount: customer.balance }) : null}
      />
      {remaining > 0 && (
        <Button
          icon={Banknote}
          label={t('customers.collect')}
          onPress={() => router.navigate(`/collect/${customer.id}`)}
        />
      )}
      <SendBill bill={bill} />
    </Card>
  );
}
