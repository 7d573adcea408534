import { openServer } from './server';
import { readSettings } from './settings';

const server = await openServer(readSettings(process.env));
console.log(`Listening on ${await server.listen()}`);
process.once('SIGTERM', () => void server.close());
