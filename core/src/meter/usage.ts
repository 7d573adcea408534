import type { Day } from '../period';
import { Refusal } from '../refusal';
import type { Meter, Replacement } from './meter';

export interface Sighting {
  value: number;
  takenAt: string;
  takenOn: Day;
  /** The wheels went past their highest number and began again at zero. */
  rollover: boolean;
  /** Set when it is already known which meter was seen. */
  meterId?: string | null;
}

export interface Usage {
  meterId: string | null;
  previousValue: number;
  /** Water that replaced meters counted and that no bill has had yet. Part of `usageM3`. */
  carriedM3: number;
  usageM3: number;
}

/** A replacement has a day but no hour, so on that day the value must also fit the old meter. */
function isOfOldMeter(sighting: Sighting, swap: Replacement, oldValue: number): boolean {
  if (sighting.takenOn !== swap.date) return sighting.takenOn < swap.date;
  const fits = sighting.value >= oldValue && sighting.value <= (swap.oldMeterFinalReading ?? Infinity);
  const isNearerOld = Math.abs(sighting.value - oldValue) <= Math.abs(sighting.value - swap.startReading);
  return sighting.takenAt <= swap.recordedAt && (sighting.value < swap.startReading || (fits && isNearerOld));
}

/** Which meter was seen, and the figure that its usage starts from. */
function startingPoint(meter: Meter, sighting: Sighting): Omit<Usage, 'usageM3'> & { removal?: Replacement } {
  const point = { meterId: meter.meterId, previousValue: meter.value, carriedM3: 0 };
  for (const swap of meter.replacements) {
    const isOld =
      sighting.meterId === undefined
        ? isOfOldMeter(sighting, swap, point.previousValue)
        : sighting.meterId === point.meterId;
    if (isOld) return { ...point, removal: swap };
    point.carriedM3 += Math.max(0, (swap.oldMeterFinalReading ?? 0) - point.previousValue);
    point.previousValue = swap.startReading;
    point.meterId = swap.id;
  }
  return point;
}

export function assertFitsMeter(value: number, digits: number, field: string): void {
  if (value >= 10 ** digits) throw new Refusal('value_too_long', { field, digits });
}

/** The water used since the last confirmed reading, across replaced meters and a rollover. */
export function usageOf(meter: Meter, meterDigits: number, sighting: Sighting): Usage {
  const { removal, ...point } = startingPoint(meter, sighting);
  const { value } = sighting;
  const digits = removal?.oldMeterDigits ?? meterDigits;
  assertFitsMeter(value, digits, 'value');

  const finalReading = removal?.oldMeterFinalReading ?? Infinity;
  if (value > finalReading) throw new Refusal('beyond_final_reading', { field: 'value', finalReading });

  const hasWrapped = value < point.previousValue;
  if (hasWrapped && !sighting.rollover) {
    throw new Refusal('negative_usage', { field: 'value', previousValue: point.previousValue });
  }
  return {
    ...point,
    usageM3: point.carriedM3 + (hasWrapped ? 10 ** digits : 0) + value - point.previousValue,
  };
}

/** The figures to show on a reading that waits for review, which may be below the previous one. */
export function tentativeUsage(meter: Meter, sighting: Sighting): Usage {
  const { meterId, previousValue, carriedM3 } = startingPoint(meter, sighting);
  return {
    meterId,
    previousValue,
    carriedM3,
    usageM3: carriedM3 + Math.max(0, sighting.value - previousValue),
  };
}
