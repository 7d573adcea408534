import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SyncBadge } from '@/components/round/SyncBadge';

import { DemoMark } from './DemoMark';

/** The end of every main screen's header. */
export function HeaderStatus(): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <DemoMark />
      <SyncBadge />
    </View>
  );
}
