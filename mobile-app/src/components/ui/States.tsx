import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { errorText } from '@/lib/error-text';
import { isUnreachable } from '@/services/api-error';

import { Button } from './Button';
import { Card } from './Card';
import { IconDisc, type IconShape } from './Icon';
import { Text } from './Text';
import type { StatusTone } from './tones';

type EmptyStateProps = {
  title: string;
  message?: string;
  icon?: IconShape;
  tone?: StatusTone;
  /** The button for what to do next. */
  children?: ReactNode;
};

export function EmptyState({ title, message, icon = Inbox, tone, children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-3 px-4 py-10">
      <IconDisc as={icon} tone={tone} large />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="slate" className="max-w-sm text-center">
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function NoMatch(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon={SearchX} title={t('common.noMatch')} message={t('common.noMatchHint')} />;
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const unreachable = isUnreachable(error);
  return (
    <View role="alert">
      <EmptyState
        icon={unreachable ? WifiOff : CircleAlert}
        tone={unreachable ? 'warning' : 'danger'}
        title={t(unreachable ? 'common.needsConnection' : 'common.loadFailed')}
        message={errorText(error)}
      >
        <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

export function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <View className="h-4 w-1/2 rounded-full bg-line" />
          <View className="h-3 w-4/5 rounded-full bg-ground" />
        </Card>
      ))}
    </View>
  );
}
