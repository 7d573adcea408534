import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

/** The value and its bounds are calendar days, `YYYY-MM-DD`. */
export type DateFieldProps = FieldProps<string> & { min?: string; max?: string };

export function DateField({ value, onChange, min, max, className, ...frame }: DateFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { day, today } = useFormat();
  const shown = value ? day(value) : '';
  return (
    <View className={className}>
      <Field {...frame} focused={open}>
        <Pressable
          role="button"
          aria-label={`${frame.label}: ${shown}`}
          disabled={frame.disabled}
          onPress={() => setOpen(!open)}
          className="min-h-touch flex-1 flex-row items-center justify-between px-3"
        >
          <Text>{shown}</Text>
          <Icon as={Calendar} color="hint" />
        </Pressable>
      </Field>
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={parseISO(value || today())}
          minimumDate={min ? parseISO(min) : undefined}
          maximumDate={max ? parseISO(max) : undefined}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, picked) => {
            setOpen(false);
            onChange(format(picked, 'yyyy-MM-dd'));
          }}
        />
      )}
    </View>
  );
}
