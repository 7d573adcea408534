import { formatWhole } from '@core/money';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MyCashCard } from '@/components/reports/MyCashCard';
import { RoundProgress } from '@/components/round/RoundProgress';
import { QueryView, StatCard } from '@/components/ui';
import { useFromCopy } from '@/hooks/useRound';
import { useTasks } from '@/hooks/useTasks';

/** The round, from the phone's own copy, and the cash that the officer holds. */
export function OfficerOverview(): ReactElement {
  const { t } = useTranslation();
  const tasks = useFromCopy(useTasks());
  return (
    <>
      <QueryView query={tasks} skeletonRows={2}>
        {({ toRead, doneCount }) => (
          <>
            <RoundProgress />
            <View className="flex-row gap-4">
              <StatCard
                className="flex-1"
                icon={Gauge}
                tone={toRead.length > 0 ? 'amber' : 'ink'}
                label={t('dashboard.toRead')}
                value={formatWhole(toRead.length)}
              />
              <StatCard
                className="flex-1"
                icon={CircleCheck}
                label={t('dashboard.read')}
                value={formatWhole(doneCount)}
              />
            </View>
          </>
        )}
      </QueryView>
      <MyCashCard />
    </>
  );
}
