import { formatRupiah } from '@core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Divider, KeyValue, Text } from '@/components/ui';

import type { ReceiptLines } from './receipt-lines';

type ReceiptCardProps = { utilityName: string; amount: number; lines: ReceiptLines };

export function ReceiptCard({
  utilityName,
  amount,
  lines: { marks, money, facts },
}: ReceiptCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="receipt">
      <View className="items-center gap-1 py-1">
        <Text variant="strong" className="text-center">
          {utilityName}
        </Text>
        <Text variant="small" tone="slate">
          {t('round.receipt.paid')}
        </Text>
        <Text variant="figure">{formatRupiah(amount)}</Text>
        <View className="flex-row flex-wrap justify-center gap-2">
          {marks.map((mark) => (
            <Badge key={mark.label} {...mark} />
          ))}
        </View>
      </View>
      {[money, facts].map((group, place) => (
        <View key={place} className="gap-2">
          <Divider />
          {group.map((line, index) => (
            <KeyValue key={index} {...line} />
          ))}
        </View>
      ))}
    </Card>
  );
}
