import type { MeterReader, MeterResult } from '../../ocr/meter-reader';

/** The real reader, unless it has been told what the next photo reads as. */
export class ScriptedReader implements MeterReader {
  private next: MeterResult | null | undefined;

  constructor(private readonly real: MeterReader) {}

  script(value: number | null, confidence: number | null): void {
    // With no wheel count and no window, the result is taken exactly as given.
    this.next = value === null ? null : { value, confidence: confidence ?? 0, blackWheels: 0, window: [] };
  }

  read(jpeg: Buffer): Promise<MeterResult | null> {
    const { next } = this;
    this.next = undefined;
    return next === undefined ? this.real.read(jpeg) : Promise.resolve(next);
  }

  close(): Promise<void> {
    return this.real.close();
  }
}
