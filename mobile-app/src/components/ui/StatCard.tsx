import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconShape } from './Icon';
import { Text, type TextTone } from './Text';

type StatCardProps = {
  label: string;
  value: string;
  note?: string;
  icon?: IconShape;
  tone?: TextTone;
  /** A smaller figure, for money in a half-width card. */
  compact?: boolean;
  onPress?: () => void;
  className?: string;
  testID?: string;
};

export function StatCard(props: StatCardProps): ReactElement {
  const { label, value, note, icon, tone = 'ink', compact = false, ...card } = props;
  return (
    <Card {...card}>
      <View className="flex-row items-start justify-between gap-2">
        <Text variant="label" tone="slate" className="shrink">
          {label}
        </Text>
        {icon && <Icon as={icon} color="hint" />}
      </View>
      <View className="mt-auto">
        <Text variant={compact ? 'amount' : 'figure'} tone={tone}>
          {value}
        </Text>
        {note ? (
          <Text variant="small" tone="hint">
            {note}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}
