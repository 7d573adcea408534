import '@/global.css';
import '@/lib/zod-without-eval';

import { QueryClientProvider } from '@tanstack/react-query';
import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RootSiblingParent } from 'react-native-root-siblings';
import { useStore } from 'zustand';

import { AppUpdates } from '@/components/round/AppUpdates';
import { Button, EmptyState } from '@/components/ui';
import { STACK_OPTIONS } from '@/constants/stack-options';
import { useStartUp } from '@/hooks/useStartUp';
import { queryClient } from '@/services/queries';
import { sessionStore } from '@/services/session-store';

/** Lets through only the screens that the session allows, whatever address was opened. */
function Gate(): ReactElement | null {
  const ready = useStartUp();
  const signedIn = useStore(sessionStore, ({ me }) => me !== null);
  const linked = useStore(sessionStore, ({ me }) => Boolean(me?.utility));
  if (!ready) return null;
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={linked}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={signedIn && !linked}>
        <Stack.Screen name="create-utility" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <RootSiblingParent>
        <StatusBar style="dark" />
        <Gate />
        <AppUpdates />
      </RootSiblingParent>
    </QueryClientProvider>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-ground">
      <EmptyState tone="danger" title={t('common.crashed')} message={t('common.crashedHint')}>
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </View>
  );
}
