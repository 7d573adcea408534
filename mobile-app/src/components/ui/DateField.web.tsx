import { type ReactElement, useState } from 'react';

import type { DateFieldProps } from './DateField';
import { Field } from './Field';

export function DateField({ value, onChange, min, max, ...frame }: DateFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Field {...frame} focused={focused}>
      <input
        type="date"
        aria-label={frame.label}
        aria-invalid={Boolean(frame.error)}
        disabled={frame.disabled}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        className="min-h-touch min-w-0 flex-1 bg-transparent px-3 font-regular text-base text-ink outline-none"
      />
    </Field>
  );
}
