import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

export function Checkbox({ label, hint, value, onChange, disabled }: FieldProps<boolean>): ReactElement {
  const checked = value === true;
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className="min-h-touch flex-row gap-3 py-3 active:opacity-75"
    >
      <Icon as={checked ? SquareCheck : Square} color={checked ? 'teal' : 'hint'} size={24} />
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="small" tone="hint">
            {hint}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
