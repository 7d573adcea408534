import type { Tariff } from '@core/api/tariffs';
import { formatRupiah } from '@core/money';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Divider, Icon, KeyValue, Text } from '@/components/ui';

export function TariffCard({ tariff }: { tariff: Tariff }): ReactElement {
  const { t } = useTranslation();
  const rangeOf = (above: number, to: number | null): string => {
    if (to !== null) return t('tariffs.range.between', { from: above === 0 ? 0 : above + 1, to });
    return above === 0 ? t('tariffs.range.all') : t('tariffs.range.above', { above });
  };
  return (
    <Card className="wide:w-[48.5%]" onPress={() => router.navigate(`/tariffs/${tariff.id}`)}>
      <View className="flex-row items-center gap-2">
        <Text variant="heading" className="flex-1">
          {tariff.name}
        </Text>
        {!tariff.active && <Badge label={t('tariffs.inactive')} />}
        <Icon as={Pencil} color="hint" size={18} />
      </View>
      <Divider />
      {tariff.blocks.map(({ upToM3, pricePerM3 }, index) => (
        <KeyValue
          key={index}
          label={rangeOf(tariff.blocks[index - 1]?.upToM3 ?? 0, upToM3)}
          value={t('tariffs.perM3', { price: pricePerM3 })}
        />
      ))}
      <KeyValue label={t('tariffs.adminFee')} value={formatRupiah(tariff.adminFee)} />
    </Card>
  );
}
