import type { RoundCustomer } from '@core/api/round';
import { type Period, periodOf } from '@core/period';
import { useFocusEffect } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { syncNow } from '@/services/round/device';
import { routeChoice } from '@/services/round/route-choice';
import {
  inWalkingOrder,
  livesAt,
  nextAfter,
  type Progress,
  progressIn,
  roundPeriods,
  taskOf,
} from '@/services/round/tasks';

import { useListedCustomers, useRoundState, useTerms, useToday } from './useRound';

export type Tasks = Progress & {
  /** This month, and last month while some of it can still be read. */
  rounds: Progress[];
  address: string;
  /** Those of `toRead` who are at the chosen address. */
  shown: RoundCustomer[];
};

/** Who is still to be read, in walking order. Undefined until the round is on this phone. */
export function useTasks(): Tasks | undefined {
  const customers = useListedCustomers();
  const terms = useTerms();
  const today = useToday();
  const { address, period } = useStore(routeChoice);
  const rounds = useMemo(() => {
    const ordered = customers ? inWalkingOrder(customers) : [];
    return roundPeriods(today)
      .map((month) => progressIn(ordered, terms, month))
      .filter((round) => round.period === periodOf(today) || round.toRead.length > 0);
  }, [customers, terms, today]);
  const current = rounds.find((round) => round.period === period) ?? rounds.at(-1);
  const shown = useMemo(() => current?.toRead.filter(livesAt(address)) ?? [], [current, address]);
  return customers && current ? { ...current, rounds, address, shown } : undefined;
}

export function useNextCustomer(period: Period, afterId: string): RoundCustomer | null {
  const customers = useRoundState((state) => state.customers);
  const terms = useTerms();
  const isOnRoute = livesAt(useStore(routeChoice).address);
  return nextAfter(
    customers,
    afterId,
    (other) => taskOf(other, terms, period) === 'toRead' && isOnRoute(other),
  );
}

function refresh(): void {
  void syncNow();
}

/** Brings the copy up to date whenever the screen comes into view, if there is signal. */
export function useFreshRound(): void {
  useFocusEffect(refresh);
}
