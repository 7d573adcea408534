import { MAX_BLOCKS } from '@core/api/tariffs';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconButton, MoneyField, NumberField, Text, TextField } from '@/components/ui';

export type TypedBlock = { upToM3: number | null; pricePerM3: number | null };

type BlockFieldsProps = {
  blocks: TypedBlock[];
  onChange: (blocks: TypedBlock[]) => void;
  errorAt: (path: string) => string | undefined;
};

/** Whichever block is last has no limit, so a tariff cannot be typed with water that has no price. */
export function BlockFields({ blocks, onChange, errorAt }: BlockFieldsProps): ReactElement {
  const { t } = useTranslation();
  const last = blocks.length - 1;
  const change = (index: number, changes: Partial<TypedBlock>): void =>
    onChange(blocks.map((block, at) => (at === index ? { ...block, ...changes } : block)));
  const remove = (index: number): void =>
    onChange(
      blocks
        .filter((_, at) => at !== index)
        .map((block, at) => (at === last - 1 ? { ...block, upToM3: null } : block)),
    );

  return (
    <Card>
      <Text variant="heading">{t('tariffs.prices')}</Text>
      {blocks.map(({ upToM3, pricePerM3 }, index) => {
        const number = index + 1;
        const limit = { className: 'flex-[5]', label: t('tariffs.upTo', { number }) };
        return (
          <View key={index} className="flex-row items-start gap-2">
            {index === last ? (
              <TextField {...limit} disabled value={t('tariffs.rest')} onChange={() => undefined} />
            ) : (
              <NumberField
                {...limit}
                suffix="m³"
                value={upToM3}
                error={errorAt(`blocks.${index}.upToM3`)}
                onChange={(value) => change(index, { upToM3: value })}
              />
            )}
            <MoneyField
              className="flex-[6]"
              label={t('tariffs.price', { number })}

              value={pricePerM3}
              error={errorAt(`blocks.${index}.pricePerM3`)}
              onChange={(value) => change(index, { pricePerM3: value })}
            />
            {last > 0 && (
              <View className="-ml-2 -mr-3 mt-7">
                <IconButton
                  icon={X}
                  label={t('tariffs.removeBlock', { number })}
                  onPress={() => remove(index)}
                />
              </View>
            )}
          </View>
        );
      })}
      {blocks.length < MAX_BLOCKS && (
        <Button
          compact
          variant="secondary"
          icon={Plus}
          label={t('tariffs.addBlock')}
          onPress={() => onChange([...blocks, { upToM3: null, pricePerM3: null }])}
        />
      )}
      <Text variant="small" tone="hint">
        {t('tariffs.pricesHint')}
      </Text>
    </Card>
  );
}
