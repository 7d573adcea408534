import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { Option } from './Pills';
import { Text } from './Text';

type SelectProps<Value extends string> = FieldProps<Value> & {
  options: readonly Option<Value>[];
  placeholder?: string;
  hideLabel?: boolean;
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%', opacity: 0 },
});

/**
 * The platform's own picker under our own face. Android and browsers open theirs from an invisible control laid
 * over the face; iOS has only a wheel, which unfolds below it.
 */
export function Select<Value extends string>(props: SelectProps<Value>): ReactElement {
  const { options, value, onChange, placeholder = '', className, ...frame } = props;
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const wheel = Platform.OS === 'ios';

  const picker = (
    <Picker<string>
      aria-label={frame.label}
      enabled={!frame.disabled}
      selectedValue={chosen?.value ?? ''}
      onValueChange={(picked) => {
        const option = options.find((candidate) => candidate.value === picked);
        if (option) onChange(option.value);
      }}
      onFocus={() => setOpen(true)}
      onBlur={() => setOpen(false)}
      style={wheel ? undefined : styles.overlay}
    >
      {!chosen && <Picker.Item value="" label={placeholder} />}
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
  const face = (
    <View aria-hidden={!wheel} className="min-h-touch flex-1 flex-row items-center gap-2 px-3">
      <Text numberOfLines={1} tone={chosen ? 'ink' : 'hint'} className="flex-1">
        {chosen?.label ?? placeholder}
      </Text>
      <Icon as={ChevronDown} color="hint" />
    </View>
  );

  return (
    <View className={className}>
      <Field {...frame} focused={open}>
        {wheel ? (
          <Pressable
            role="button"
            aria-label={`${frame.label}: ${chosen?.label ?? placeholder}`}
            disabled={frame.disabled}
            onPress={() => setOpen(!open)}
            className="flex-1 flex-row"
          >
            {face}
          </Pressable>
        ) : (
          <>
            {face}
            {picker}
          </>
        )}
      </Field>
      {wheel && open && picker}
    </View>
  );
}
