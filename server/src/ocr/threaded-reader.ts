import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { packagePath } from '../package-path';
import { decode } from './decode';
import type { MeterReader, MeterResult } from './meter-reader';
import type { Picture } from './picture';

export interface ReaderOptions {
  /** The folder that holds finder.onnx and reader.onnx. */
  weights?: string;
  /** Photos in hand beyond this many get no reading, so a flood costs bounded memory and time. */
  mostWaiting?: number;
  /** A thread that takes longer over one photo is replaced. */
  patienceMs?: number;
  /** Told why a photo could not be read, for the log. */
  onFailure?: (error: unknown) => void;
}

export const WEIGHTS = packagePath('server', 'assets', 'ocr');

function startThread(weights: string): Worker {
  // The work is in typed arrays and WebAssembly, so a small heap is plenty and keeps the server lean.
  const options = { workerData: weights, execArgv: [], resourceLimits: { maxYoungGenerationSizeMb: 4 } };
  if (!import.meta.url.endsWith('.ts')) return new Worker(new URL('ocr-worker.js', import.meta.url), options);

  // Run from source, the thread needs a TypeScript loader of its own.
  const entry = JSON.stringify(new URL('worker.ts', import.meta.url));
  const load = `import('tsx/esm/api').then((tsx) => { tsx.register(); return import(${entry}); });`;
  return new Worker(load, { ...options, eval: true });
}

/** Reads photos one at a time on a thread that starts with the first photo and is replaced if it fails. */
export function createMeterReader(options: ReaderOptions = {}): MeterReader {
  const { weights = WEIGHTS, mostWaiting = 64, patienceMs = 60_000 } = options;
  const inTurn = pLimit(1);
  let thread: Worker | undefined;
  let inHand = 0;
  let closed = false;

  async function stopThread(): Promise<void> {
    const stopping = thread;
    thread = undefined;
    await stopping?.terminate();
  }

  async function ask(photo: Picture): Promise<MeterResult | null> {
    // An error while a photo is in hand is reported by `once`; this listener is for one in between.
    thread ??= startThread(weights).on('error', () => void stopThread());
    thread.unref();
    thread.postMessage(photo);
    const giveUp = new AbortController();
    const timer = setTimeout(() => giveUp.abort(), patienceMs);
    try {
      const [result] = (await once(thread, 'message', { signal: giveUp.signal })) as [MeterResult | null];
      return result;
    } catch (error) {
      await stopThread();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async read(jpeg) {
      if (inHand >= mostWaiting) return null;
      inHand++;
      try {
        return await inTurn(async () => (closed ? null : ask(await decode(jpeg))));
      } catch (error) {
        options.onFailure?.(error);
        return null;
      } finally {
        inHand--;
      }
    },
    async close() {
      closed = true;
      await inTurn(stopThread);
    },
  };
}
