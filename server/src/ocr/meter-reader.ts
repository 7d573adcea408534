export interface MeterResult {
  value: number;
  confidence: number;
  blackWheels: number;
  /** Four corners of the counter window, each 0..1 of the upright photo's width/height. */
  window: { x: number; y: number }[];
}

export interface MeterReader {
  /** Null when nothing was read, or the reader is busy or crashed; never throws. */
  read(jpeg: Buffer): Promise<MeterResult | null>;
  close(): Promise<void>;
}
