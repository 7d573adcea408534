import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import type { Option } from './Pills';
import { Text } from './Text';

type ChoicesProps<Value extends string> = {
  label: string;
  options: readonly (Option<Value> & { hint: string })[];
  value: Value | null;
  onChange: (value: Value) => void;
};

/** One choice among a few that each need a sentence to explain. */
export function Choices<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      <Text variant="label">{label}</Text>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={`min-h-touch flex-row gap-3 rounded-field border p-3 active:opacity-75 ${chosen ? 'border-teal bg-teal-tint' : 'border-line bg-white'}`}
          >
            <Icon as={chosen ? CircleCheck : Circle} color={chosen ? 'teal' : 'hint'} size={24} />
            <View className="flex-1 gap-0.5">
              <Text variant="strong">{option.label}</Text>
              <Text variant="small" tone="slate">
                {option.hint}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
