import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DemoMark } from '@/components/shell/DemoMark';
import { Logo } from '@/components/shell/Logo';
import { Card, Pills, Text } from '@/components/ui';
import { LANGUAGES, setLanguage, useLanguage } from '@/i18n/language';

/** The page around each step of getting in. */
export function AuthFrame({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const language = useLanguage();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-ground">
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="w-full max-w-md grow justify-center gap-6 self-center px-gutter"
        contentContainerStyle={{ paddingTop: top + 24, paddingBottom: bottom + 24 }}
      >
        <View className="items-center gap-2">
          <Logo large />
          <Text role="heading" aria-level={1} variant="title" className="mt-2 text-center">
            {t('common.appName')}
          </Text>
          <Text tone="slate" className="text-center">
            {t('auth.tagline')}
          </Text>
        </View>
        <Card>
          <View className="gap-4 p-1">
            <View className="flex-row items-center justify-between gap-2">
              <Text role="heading" aria-level={2} variant="amount" className="shrink">
                {title}
              </Text>
              <DemoMark />
            </View>
            {children}
          </View>
        </Card>
        <View className="items-center">
          <Pills
            label={t('common.language')}
            options={LANGUAGES}
            value={language}
            onChange={(next) => void setLanguage(next)}
          />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
