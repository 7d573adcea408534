import { day as daySchema } from '@core/api/fields';
import { type ReactElement, useState } from 'react';

import { useFormat } from '@/hooks/useFormat';

import type { DateFieldProps } from './DateField';
import { Field } from './Field';

export function DateField({ value, onChange, min, max, ...frame }: DateFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const { day } = useFormat();
  // The browser orders day and month by its own language, so the day is also given in words.
  const inWords = value && daySchema.safeParse(value).success ? day(value) : undefined;
  return (
    <Field hint={inWords} {...frame} focused={focused}>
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
