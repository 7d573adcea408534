import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui';

export function Logo({ large = false }: { large?: boolean }): ReactElement {
  return (
    <View
      className={`items-center justify-center bg-teal ${large ? 'h-16 w-16 rounded-card' : 'h-10 w-10 rounded-field'}`}
    >
      <Icon as={Droplet} color="white" size={large ? 34 : 22} />
    </View>
  );
}
