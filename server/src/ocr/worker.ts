// The reading thread: one picture in, one result out. Any error ends the thread, and its owner starts another.
import { parentPort, workerData } from 'node:worker_threads';
import { loadNetworks } from './network';
import type { Picture } from './picture';
import { readMeter } from './read-meter';

const networks = await loadNetworks(workerData as string);

parentPort?.on('message', (photo: Picture) => {
  void readMeter(networks, photo).then((result) => parentPort?.postMessage(result));
});
