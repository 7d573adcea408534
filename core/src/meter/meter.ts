import { addMonths, type Day, type Period } from '../period';

export interface Replacement {
  id: string;
  date: Day;
  recordedAt: string;
  startReading: number;
  oldMeterFinalReading: number | null;
  oldMeterDigits: number;
}

export interface ConfirmedReading {
  period: Period;
  value: number;
  usageM3: number;
  /** The replacement that put in the meter that was read. Null for the first meter. */
  meterId: string | null;
}

/** A customer's readings folded down to what the next reading needs. */
export interface Meter {
  /** The last confirmed reading, or the initial one. */
  value: number;
  meterId: string | null;
  /** The day on which that meter was put in. Null for the first meter. */
  fittedOn: Day | null;
  /** Replacements since then, oldest first. */
  replacements: Replacement[];
  /** Confirmed usage in the latest months, oldest first. */
  recent: { period: Period; usageM3: number }[];
}

export const AVERAGED_MONTHS = 6;

/** What is known of the meters once a reading on that one is confirmed. */
export function onMeter(
  { fittedOn, replacements }: { fittedOn: Day | null; replacements: readonly Replacement[] },
  meterId: string | null,
): Pick<Meter, 'meterId' | 'fittedOn' | 'replacements'> {
  const index = replacements.findIndex(({ id }) => id === meterId);
  return {
    meterId,
    fittedOn: replacements[index]?.date ?? fittedOn,
    replacements: replacements.slice(index + 1),
  };
}

/** `readings` and `replacements` are both oldest first. */
export function meterOf(
  initialReading: number,
  readings: readonly ConfirmedReading[],
  replacements: readonly Replacement[],
): Meter {
  const last = readings.at(-1);
  const meterId = last?.meterId ?? null;
  return {
    value: last?.value ?? initialReading,
    ...onMeter({ fittedOn: null, replacements }, meterId),
    recent: readings
      .filter(({ period }) => last && period > addMonths(last.period, -AVERAGED_MONTHS))
      .map(({ period, usageM3 }) => ({ period, usageM3 })),
  };
}

/** What the meter that is in the ground now last showed. */
export function currentValue(meter: Meter): number {
  return meter.replacements.at(-1)?.startReading ?? meter.value;
}
