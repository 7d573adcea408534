import Toast from 'react-native-root-toast';

import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';

/** A passing notice. Anything the user must act on belongs in a `Notice`, which stays. */
export function toast(message: string, tone: 'info' | 'danger' = 'info'): void {
  Toast.show(
    <Text role="status" aria-live="polite" variant="label" tone="white">
      {message}
    </Text>,
    {
      position: -96,
      opacity: 1,
      shadow: false,
      animation: false,
      duration: tone === 'danger' ? 6000 : 3000,
      backgroundColor: tone === 'danger' ? colors.red : colors.ink,
      containerStyle: { borderRadius: 12, paddingHorizontal: 16, paddingVertical: 12 },
    },
  );
}
