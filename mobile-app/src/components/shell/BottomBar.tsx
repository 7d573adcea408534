import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/ui';
import { useCurrentSection } from '@/hooks/useCurrentSection';
import { useNavigationSections } from '@/hooks/useNavigationSections';

export function BottomBar(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { shown } = useNavigationSections();
  const current = useCurrentSection();
  return (
    <View className="bg-ground">
      <View
        role="navigation"
        aria-label={t('common.navigation')}
        className="flex-row rounded-t-3xl border border-b-0 border-line bg-white px-1 pt-2"
        style={{ paddingBottom: Math.max(bottom, 8) }}
      >
        {shown.map(({ name, href, icon }) => {
          const active = name === current;
          return (
            <Pressable
              key={name}
              role="link"
              aria-current={active ? 'page' : undefined}
              accessibilityState={{ selected: active }}
              onPress={() => router.navigate(href)}
              className="min-h-touch flex-1 items-center gap-1 active:opacity-60"
            >
              <View
                className={`h-8 w-14 items-center justify-center rounded-full ${active ? 'bg-teal-tint' : ''}`}
              >
                <Icon as={icon} color={active ? 'teal' : 'hint'} size={22} />
              </View>
              <Text
                variant="caption"
                tone={active ? 'teal' : 'hint'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(`common.sections.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
