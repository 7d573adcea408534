import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/ui';
import { useCurrentSection } from '@/hooks/useCurrentSection';
import { useNavigationSections } from '@/hooks/useNavigationSections';
import { useSession } from '@/hooks/useSession';
import { openSection } from '@/lib/open-section';

import { Logo } from './Logo';

export function Sidebar(): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { user, utility, isManager } = useSession();
  const { shown } = useNavigationSections();
  const current = useCurrentSection();
  return (
    <View
      role="navigation"
      aria-label={t('common.navigation')}
      className="w-sidebar border-r border-line bg-white"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <View className="flex-row items-center gap-3 px-gutter py-6">
        <Logo />
        <Text variant="strong" numberOfLines={2} className="flex-1">
          {utility.name}
        </Text>
      </View>
      <ScrollView contentContainerClassName="gap-0.5 px-3">
        {shown.map(({ name, href, icon }) => {
          const active = name === current;
          return (
            <Pressable
              key={name}
              role="link"
              aria-current={active ? 'page' : undefined}
              onPress={() => openSection(href)}
              className={`min-h-touch flex-row items-center gap-3 rounded-field px-3 active:opacity-60 ${active ? 'bg-teal-tint' : 'web:hover:bg-ground'}`}
            >
              <Icon as={icon} color={active ? 'teal' : 'hint'} />
              <Text variant={active ? 'strong' : 'body'} tone={active ? 'teal' : 'slate'}>
                {t(`common.sections.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
      <View className="border-t border-line px-6 py-4">
        <Text variant="label" numberOfLines={1}>
          {user.name || user.email}
        </Text>
        <Text variant="small" tone="hint">
          {t(isManager ? 'common.roles.manager' : 'common.roles.officer')}
        </Text>
      </View>
    </View>
  );
}
