import { plusMonths } from '../calendar';
import { sum } from './account-book';

interface BookMeter {
  start: number;
  digits: number;
  fittedAt: number;
  /** What it showed when it was taken out, if anyone wrote that down. */
  final?: number;
}

export interface BookReading {
  id: string;
  period: string;
  value: number;
  takenAt: number;
  rollover: boolean;
  /** Its photo was not read with confidence. */
  isDoubtful: boolean;
}

export type Confirmed = BookReading & { usageM3: number };

/** One customer's meters, and what was read on them. */
export class MeterBook {
  readonly confirmed: Confirmed[] = [];
  private readonly meters: BookMeter[];

  constructor(start: number, digits: number) {
    this.meters = [{ start, digits, fittedAt: -Infinity }];
  }

  /** The last confirmed value of the meter in the ground. */
  get lastValue(): number {
    return this.lastValueOn(this.meterAt(Infinity), this.confirmed);
  }

  replace(fittedAt: number, start: number, digits: number, final: number | undefined): void {
    this.meterAt(Infinity).final = final;
    this.meters.push({ start, digits, fittedAt });
  }

  /** The water that a reading adds to those of the months before it, or why it cannot be right. */
  measure(reading: BookReading): number | string {
    const meter = this.meterAt(reading.takenAt);
    const earlier = this.confirmed.filter(({ period }) => period < reading.period);
    if (earlier.some(({ takenAt }) => this.meterAt(takenAt).fittedAt > meter.fittedAt)) return 'superseded';
    if (reading.value >= 10 ** meter.digits) return 'value_too_long';
    if (reading.value > (meter.final ?? Infinity)) return 'beyond_final_reading';
    if (reading.value < this.lastValueOn(meter, earlier) && !reading.rollover) return 'negative_usage';
    return this.waterThrough([...earlier, reading]) - this.waterThrough(earlier);
  }

  isUnusual(period: string, usageM3: number): boolean {
    const recent = this.confirmed.filter((it) => it.period < period && it.period >= plusMonths(period, -6));
    if (recent.length === 0) return usageM3 > 100;
    return usageM3 * recent.length > 3 * sum(recent, (reading) => reading.usageM3);
  }

  /** How far the dials have turned in all, up to the last of these readings. */
  waterThrough(readings: BookReading[] = this.confirmed): number {
    const last = readings.at(-1);
    if (!last) return 0;
    const current = this.meterAt(last.takenAt);
    return sum(this.meters.slice(0, this.meters.indexOf(current) + 1), (meter) => {
      const end = (meter === current ? undefined : meter.final) ?? this.lastValueOn(meter, readings);
      let previous = meter.start;
      let turns = 0;
      for (const { value } of this.readOn(meter, readings)) {
        if (value < previous) turns++;
        previous = value;
      }
      return end - meter.start + turns * 10 ** meter.digits;
    });
  }

  private meterAt(instant: number): BookMeter {
    return this.meters.reduce((found, meter) => (meter.fittedAt <= instant ? meter : found));
  }

  private readOn(meter: BookMeter, readings: BookReading[]): BookReading[] {
    return readings.filter(({ takenAt }) => this.meterAt(takenAt) === meter);
  }

  private lastValueOn(meter: BookMeter, readings: BookReading[]): number {
    return this.readOn(meter, readings).at(-1)?.value ?? meter.start;
  }
}
