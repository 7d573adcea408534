import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** What every input takes. `form.field(name)` supplies `value`, `onChange` and `error`. */
export type FieldProps<Value> = {
  label: string;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  error?: string;
  hint?: string;
  disabled?: boolean;
  className?: string;
};

type FrameProps = Pick<FieldProps<never>, 'label' | 'error' | 'hint' | 'disabled' | 'className'> & {
  /** Keeps the label for screen readers only, where the value speaks for itself (filters). */
  hideLabel?: boolean;
  focused?: boolean;
  children: ReactNode;
};

/** The label, box and message around an input. */
export function Field(props: FrameProps): ReactElement {
  const { label, error, hint, disabled, hideLabel, focused, className = '', children } = props;
  const border = error ? 'border-red' : focused ? 'border-teal' : 'border-outline';
  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View
        className={`min-h-touch flex-row items-center overflow-hidden rounded-field ${border} ${focused ? 'border-2' : 'border p-px'} ${disabled ? 'bg-ground' : 'bg-white'}`}
      >
        {children}
      </View>
      {error || hint ? (
        <Text role={error ? 'alert' : undefined} variant="small" tone={error ? 'red' : 'hint'}>
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  );
}
