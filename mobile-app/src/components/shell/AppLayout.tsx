import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { RoundSync } from '@/components/round/RoundSync';
import { STACK_OPTIONS } from '@/constants/stack-options';
import { useIsWide } from '@/hooks/useNavigationSections';
import { SessionContext } from '@/hooks/useSession';
import { sessionStore } from '@/services/session-store';

import { Sidebar } from './Sidebar';

/** Everything behind sign-in. */
export function AppLayout(): ReactElement | null {
  const me = useStore(sessionStore, (state) => state.me);
  const isWide = useIsWide();
  if (!me?.utility) return null;
  const isManager = me.user.role === 'manager';
  return (
    <SessionContext value={{ user: me.user, utility: me.utility, isManager }}>
      <RoundSync />
      <View className="flex-1 flex-row bg-ground">
        {isWide && <Sidebar />}
        <View role="main" className="flex-1">
          <Stack screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="(tabs)" />
            <Stack.Protected guard={isManager}>
              <Stack.Screen name="(manager)" />
            </Stack.Protected>
          </Stack>
        </View>
      </View>
    </SessionContext>
  );
}

export function ManagerLayout(): ReactElement {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
