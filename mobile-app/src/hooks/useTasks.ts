import type { RoundCustomer } from '@core/api/round';
import { type Period, periodOf } from '@core/period';
import { useFocusEffect } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { syncNow } from '@/services/round/device';
import { routeChoice } from '@/services/round/route-choice';
import {
  atAddress,
  inWalkingOrder,
  nextAfter,
  type Progress,
  progressIn,
  roundPeriods,
} from '@/services/round/tasks';

import { useRoundState, useTerms, useToday } from './useRound';

export type Tasks = Progress & {
  /** This month, and last month while some of it can still be read. */
  rounds: Progress[];
  address: string;
  /** Those of `toRead` who are at the chosen address. */
  shown: RoundCustomer[];
};

/** Who is still to be read, in walking order. Undefined until the round is on this phone. */
export function useTasks(wanted?: Period): Tasks | undefined {
  const customers = useRoundState((state) => (state.copy ? state.customers : null));
  const terms = useTerms();
  const today = useToday();
  const { address, period } = useStore(routeChoice);
  const rounds = useMemo(() => {
    const ordered = inWalkingOrder(customers?.values() ?? []);
    return roundPeriods(today)
      .map((month) => progressIn(ordered, terms, month))
      .filter(
        (round) => round.period === periodOf(today) || round.period === wanted || round.toRead.length > 0,
      );
  }, [customers, terms, today, wanted]);
  const current = rounds.find((round) => round.period === (wanted ?? period)) ?? rounds.at(-1);
  const shown = useMemo(() => atAddress(current?.toRead ?? [], address), [current, address]);
  return customers && current ? { ...current, rounds, address, shown } : undefined;
}

export function useNextCustomer(period: Period, after: RoundCustomer | undefined): RoundCustomer | null {
  return nextAfter(useTasks(period)?.shown ?? [], after);
}

function refresh(): void {
  void syncNow();
}

/** Brings the copy up to date whenever the screen comes into view, if there is signal. */
export function useFreshRound(): void {
  useFocusEffect(refresh);
}
