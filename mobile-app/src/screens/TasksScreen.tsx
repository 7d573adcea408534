import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressCard } from '@/components/round/RoundProgress';
import { TaskRow } from '@/components/round/TaskRow';
import { EmptyState, List, Pills, SearchBar } from '@/components/ui';
import { useFromCopy } from '@/hooks/useRound';
import { type Tasks, useFreshRound, useTasks } from '@/hooks/useTasks';
import { chooseAddress, routeChoice } from '@/services/round/route-choice';

function TasksHeader({ tasks }: { tasks: Tasks }): ReactElement {
  const { t } = useTranslation();
  const months = tasks.rounds.map(({ period, toRead }) => ({
    value: period,
    label: t('round.tasks.monthOption', { period, value: toRead.length }),
  }));
  return (
    <>
      {months.length > 1 && (
        <Pills
          label={t('round.tasks.month')}
          options={months}
          value={tasks.period}
          onChange={(period) => routeChoice.setState({ period })}
        />
      )}
      {tasks.doneCount + tasks.toRead.length > 0 && <ProgressCard progress={tasks} />}
      {tasks.toRead.length > 0 && (
        <SearchBar label={t('round.tasks.address')} value={tasks.address} onChange={chooseAddress} />
      )}
    </>
  );
}

export function TasksScreen(): ReactElement {
  const { t } = useTranslation();
  useFreshRound();
  const tasks = useTasks();
  const isDone = (tasks?.doneCount ?? 0) > 0;
  return (
    <List
      query={useFromCopy(tasks?.shown)}
      keyOf={({ id }) => id}
      renderItem={(customer) => <TaskRow customer={customer} />}
      header={tasks && <TasksHeader tasks={tasks} />}
      searchesAsTyped
      filtered={Boolean(tasks?.toRead.length)}
      empty={
        <EmptyState
          icon={ListChecks}
          tone={isDone ? 'good' : 'info'}
          title={t(isDone ? 'round.tasks.done' : 'round.tasks.none')}
          message={t(isDone ? 'round.tasks.doneHint' : 'round.tasks.noneHint')}
        />
      }
    />
  );
}
