import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

/** A browser keeps tabs that are out of view on the page, where the keyboard would still reach their controls. */
export function WhileFocused({ children }: { children: ReactNode }): ReactElement {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View className={hidden ? 'hidden' : 'flex-1 bg-ground'}>{children}</View>;
}
