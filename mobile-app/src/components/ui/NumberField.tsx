import { formatWhole, parseWhole } from '@core/money';
import { type ReactElement, useState } from 'react';

import type { FieldProps } from './Field';
import { TextField, type TextFieldProps } from './TextField';

/** The value is null while the field is empty, and NaN while its text is not a whole number. */
type NumberFieldProps = FieldProps<number | null> &
  Omit<TextFieldProps, 'value' | 'onChange'> & {
    /** Shows thousands with dots. Meter values go without, to match the wheels. */
    grouped?: boolean;
  };

function valueOf(text: string): number | null {
  return text.trim() === '' ? null : (parseWhole(text) ?? Number.NaN);
}

export function NumberField({
  value = null,
  onChange,
  grouped = false,
  ...props
}: NumberFieldProps): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const tidy = value === null || Number.isNaN(value) ? '' : grouped ? formatWhole(value) : String(value);
  // What was typed stays as typed, unless the value has since been set from outside.
  const text = typed !== null && Object.is(valueOf(typed), value) ? typed : tidy;

  const change = (next: string): void => {
    // Editing a figure that this field grouped ("40.000" to "40.00") moves digits; it does not make a fraction.
    const isEditOfTidy =
      grouped && text === tidy && tidy.includes('.') && Math.abs(next.length - text.length) === 1;
    const meant = isEditOfTidy && /^[\d.]+$/.test(next) ? next.replaceAll('.', '') : next;
    setTyped(meant);
    onChange(valueOf(meant));
  };

  return (
    <TextField
      inputMode="numeric"
      autoComplete="off"
      maxLength={24}
      {...props}
      value={text}
      onChange={change}
      onBlur={() => {
        if (!Number.isNaN(value)) setTyped(null);
      }}
    />
  );
}

export function MoneyField(props: NumberFieldProps): ReactElement {
  return <NumberField prefix="Rp" grouped {...props} />;
}
