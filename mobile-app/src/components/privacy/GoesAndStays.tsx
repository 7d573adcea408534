import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';

export function GoesAndStays({ of }: { of: 'mine' | 'closing' }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {(['goes', 'stays'] as const).map((part) => (
        <View key={part} className="gap-0.5">
          <Text variant="label" tone={part === 'goes' ? 'red' : 'ink'}>
            {t(`accounts.privacy.${part}`)}
          </Text>
          <Text tone="slate">{t(`accounts.privacy.${of}.${part}`)}</Text>
        </View>
      ))}
    </>
  );
}
