import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Pills, Text } from '@/components/ui';
import { SPAN_UNITS, type SpanUnit } from '@/lib/report-span';

export type SpanChoice = { unit: SpanUnit; back: number };

type SpanPickerProps = { value: SpanChoice; label: string; onChange: (choice: SpanChoice) => void };

export function SpanPicker({ value: { unit, back }, label, onChange }: SpanPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3 wide:flex-row wide:items-center wide:justify-between">
      <Pills
        label={t('reports.span')}
        options={SPAN_UNITS.map((value) => ({ value, label: t(`reports.units.${value}`) }))}
        value={unit}
        onChange={(chosen) => onChange({ unit: chosen, back: 0 })}
      />
      <View className="flex-row items-center rounded-control border border-line bg-white wide:w-80">
        <IconButton
          icon={ChevronLeft}
          label={t('reports.earlier')}
          onPress={() => onChange({ unit, back: back + 1 })}
        />
        <Text variant="strong" aria-live="polite" className="flex-1 text-center">
          {label}
        </Text>
        {back > 0 ? (
          <IconButton
            icon={ChevronRight}
            label={t('reports.later')}
            onPress={() => onChange({ unit, back: back - 1 })}
          />
        ) : (
          <View className="w-touch" />
        )}
      </View>
    </View>
  );
}
