import { formatRupiah } from '@core/money';
import { useLocalSearchParams } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NextCustomer } from '@/components/round/NextCustomer';
import { receiptLines, receiptText } from '@/components/round/receipt-lines';
import { ReceiptCard } from '@/components/round/ReceiptCard';
import { Button, Card, goBack, KeyValue, Notice, QueryView, Screen } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useReceipt } from '@/hooks/useReceipt';
import { useSession } from '@/hooks/useSession';
import { shareText } from '@/services/share';

export function ReceiptScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { utility } = useSession();
  const { id, round, change } = useLocalSearchParams<{ id: string; round?: string; change?: string }>();
  const query = useReceipt(id);
  const receipt = query.data?.status === 'succeeded' ? query.data : undefined;
  const lines = receipt && receiptLines(t, format, receipt);

  const footer = receipt && lines && (
    <>
      <Button
        icon={Share2}
        label={t('round.receipt.share')}
        onPress={() => shareText(receiptText(t, utility.name, receipt.amount, lines))}
      />
      {round ? (
        <NextCustomer afterId={receipt.customerId} period={round} primary={false} />
      ) : (
        <Button variant="secondary" label={t('round.receipt.done')} onPress={() => goBack()} />
      )}
    </>
  );
  return (
    <Screen width="form" title={t('round.receipt.title')} footer={footer}>
      {Number(change) > 0 && (
        <Card>
          <KeyValue
            strong
            tone="teal"
            label={t('round.collect.change')}
            value={formatRupiah(Number(change))}
          />
        </Card>
      )}
      <QueryView query={query}>
        {({ amount }) =>
          lines ? (
            <ReceiptCard utilityName={utility.name} amount={amount} lines={lines} />
          ) : (
            <Notice tone="warning" message={t('round.receipt.unpaid')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
