import { listAlerts } from '@core/api/dashboard';
import { router, usePathname } from 'expo-router';
import { TopTabs } from 'expo-router/js-top-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { WhileFocused } from '@/components/shell/WhileFocused';
import { Badge, Screen, Text, usePageColumn } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSession } from '@/hooks/useSession';

const TABS = [
  { name: 'index', href: '/' },
  { name: 'tasks', href: '/tasks' },
  { name: 'alerts', href: '/alerts' },
] as const;

function TabStrip(): ReactElement {
  const { t } = useTranslation();
  const pathname = usePathname();
  const column = usePageColumn();
  const alertCount = useApiQuery(listAlerts, { query: { limit: 1 } }, { pollMs: 30_000 }).data?.total ?? 0;
  return (
    <View className={`${column} pb-2`}>
      <View role="tablist" className="flex-row border-b border-line">
        {TABS.map(({ name, href }) => {
          const active = href === pathname;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={active}
              onPress={() => router.navigate(href)}
              className={`-mb-px min-h-touch grow flex-row items-center justify-center gap-1.5 border-b-[3px] px-0.5 active:opacity-60 wide:grow-0 wide:px-6 ${active ? 'border-teal' : 'border-transparent'}`}
            >
              <Text variant="strong" tone={active ? 'teal' : 'hint'} maxFontSizeMultiplier={1.2}>
                {t(`dashboard.tabs.${name}`)}
              </Text>
              {name === 'alerts' && alertCount > 0 && (
                <Badge tone="danger" label={alertCount > 99 ? '99+' : String(alertCount)} />
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

export function DashboardLayout(): ReactElement {
  const { t } = useTranslation();
  const { user, utility } = useSession();
  const title = user.name ? t('dashboard.hello', { name: user.name }) : t('common.sections.dashboard');
  return (
    <Screen section="dashboard" title={title} subtitle={utility.name} scroll={false}>
      <TopTabs
        tabBar={() => <TabStrip />}
        screenOptions={{
          lazy: true,
          animationEnabled: false,
          sceneStyle: { backgroundColor: 'transparent' },
        }}
        screenLayout={({ children }: { children: ReactElement }) => <WhileFocused>{children}</WhileFocused>}
      >
        {TABS.map(({ name }) => (
          <TopTabs.Screen key={name} name={name} />
        ))}
      </TopTabs>
    </Screen>
  );
}
