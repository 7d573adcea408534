import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { STATUS_TONES, type StatusTone } from './tones';

type BadgeProps = { label: string; tone?: StatusTone; icon?: IconShape };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { ground, text } = STATUS_TONES[tone];
  // The outer row keeps the pill as wide as its text without overriding how the parent aligns it.
  return (
    <View className="flex-row">
      <View className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${ground}`}>
        {icon && <Icon as={icon} color={text} size={14} />}
        <Text variant="caption" tone={text}>
          {label}
        </Text>
      </View>
    </View>
  );
}
