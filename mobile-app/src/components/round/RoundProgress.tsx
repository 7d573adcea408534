import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, ProgressBar, Text } from '@/components/ui';
import { useTasks } from '@/hooks/useTasks';
import { openSection } from '@/lib/open-section';
import type { Progress } from '@/services/round/tasks';

import { CopyAge } from './CopyAge';

type ProgressCardProps = { progress: Progress; children?: ReactNode };

export function ProgressCard({
  progress: { period, toRead, doneCount },
  children,
}: ProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const figures = { done: doneCount, total: doneCount + toRead.length };
  return (
    <Card>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong">{t('round.tasks.title', { period })}</Text>
        <Text variant="label" tone="teal">
          {t('round.tasks.progress', figures)}
        </Text>
      </View>
      <ProgressBar label={t('round.tasks.title', { period })} {...figures} />
      <CopyAge />
      {children}
    </Card>
  );
}

/** The round at a glance, with the way into it. */
export function RoundProgress(): ReactElement | null {
  const { t } = useTranslation();
  const tasks = useTasks();
  if (!tasks || tasks.doneCount + tasks.toRead.length === 0) return null;
  const label = t(tasks.doneCount > 0 ? 'round.tasks.resume' : 'round.tasks.start');
  return (
    <ProgressCard progress={tasks}>
      {tasks.toRead.length > 0 && (
        <Button icon={Camera} label={label} onPress={() => openSection('/tasks')} />
      )}
    </ProgressCard>
  );
}
