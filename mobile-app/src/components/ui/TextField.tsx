import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { colors } from '@/constants/theme';

import { Field, type FieldProps } from './Field';
import { Text } from './Text';

export type TextFieldProps = FieldProps<string> &
  Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'onFocus'> & {
    prefix?: string;
    suffix?: string;
    /** Large centred figures, for the one value a screen is about. */
    large?: boolean;
  };

export function TextField(props: TextFieldProps): ReactElement {
  const {
    label,
    value,
    onChange,
    error,
    hint,
    disabled,
    className,
    prefix,
    suffix,
    large,
    onBlur,
    ...input
  } = props;
  const [focused, setFocused] = useState(false);
  const type = large ? 'text-center font-bold text-figure' : 'font-regular text-base';
  return (
    <Field {...{ label, error, hint, disabled, className, focused }}>
      {prefix ? (
        <Text variant={large ? 'heading' : 'body'} tone="hint" className="pl-3">
          {prefix}
        </Text>
      ) : null}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        readOnly={disabled}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        placeholderTextColor={colors.hint}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`min-w-0 flex-1 py-3 pr-3 text-ink web:outline-none ${prefix ? 'pl-1.5' : 'pl-3'} ${input.multiline ? 'min-h-20' : 'min-h-touch'} ${type}`}
        {...input}
      />
      {suffix ? (
        <Text variant={large ? 'heading' : 'body'} tone="hint" className="pr-3">
          {suffix}
        </Text>
      ) : null}
    </Field>
  );
}
