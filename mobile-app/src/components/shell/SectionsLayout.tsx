import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { SECTIONS } from '@/constants/sections';
import { useIsWide } from '@/hooks/useNavigationSections';
import { useSession } from '@/hooks/useSession';

import { BottomBar } from './BottomBar';
import { WhileFocused } from './WhileFocused';

/** The main screens. Each keeps its search and filters while another is open. */
export function SectionsLayout(): ReactElement {
  const { isManager } = useSession();
  const isWide = useIsWide();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <WhileFocused>{children}</WhileFocused>}
      tabBar={() => (isWide ? null : <BottomBar />)}
    >
      <Tabs.Screen name="(dashboard)" />
      <Tabs.Protected guard={isManager}>
        {SECTIONS.filter(({ managerOnly }) => managerOnly).map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs.Protected>
    </Tabs>
  );
}
