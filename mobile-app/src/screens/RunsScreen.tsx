import { listRuns } from '@core/api/runs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RunRow } from '@/components/runs/RunRow';
import { runPollMs } from '@/components/runs/RunStatus';
import { EmptyState, List, RowGroup, Screen, Section, Text } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';

export function RunsScreen(): ReactElement {
  const { t } = useTranslation();
  const runs = usePagedQuery(
    listRuns,
    { query: { limit: 12 } },
    { pollMs: (page) => runPollMs(page?.items ?? []) },
  );
  const upcoming = runs.firstPage?.upcoming;
  return (
    <Screen section="runs" title={t('common.sections.runs')} scroll={false}>
      <List
        query={runs}
        keyOf={({ period }) => period}
        renderItem={(run) => <RunRow run={run} />}
        header={
          upcoming && (
            <>
              <Section title={t('runs.upcoming')}>
                <RowGroup>
                  <RunRow run={upcoming} />
                </RowGroup>
              </Section>
              <Text role="heading" aria-level={2} variant="heading" className="mt-2">
                {t('runs.past')}
              </Text>
            </>
          )
        }
        empty={<EmptyState icon={CalendarCheck} title={t('runs.none')} message={t('runs.noneHint')} />}
      />
    </Screen>
  );
}
