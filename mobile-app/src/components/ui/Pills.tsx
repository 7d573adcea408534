import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

export type Option<Value extends string> = { value: Value; label: string };

type PillsProps<Value extends string> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

/** One choice among a few, all in view. */
export function Pills<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PillsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={`min-h-touch min-w-touch items-center justify-center rounded-full border px-4 active:opacity-75 ${chosen ? 'border-teal bg-teal' : 'border-line bg-white'}`}
          >
            <Text variant="label" tone={chosen ? 'white' : 'slate'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
