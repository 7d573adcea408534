import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { openServer, type Server } from '../server';
import { readSettings } from '../settings';

type Env = Record<string, string>;

async function administer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * Settings for an empty data folder, removed when the test ends. With `TEST_DATABASE_URL` set they also name
 * an empty PostgreSQL database on that server, so the same tests run on both databases.
 */
export async function emptyStorage(): Promise<Env> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'water-test-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true, force: true }));
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return { DATA_DIR };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  onTestFinished(() => administer(serverUrl, `drop database ${name} with (force)`));
  const url = new URL(serverUrl);
  url.pathname = name;
  return { DATA_DIR, DATABASE_URL: url.href };
}

/**
 * The real server with the stand-ins, closed when the test ends. Its jobs run when woken and when the clock is
 * set, not on timers. To restart it, close it and pass its `env` to a new one.
 */
export async function openTestServer(settings: Env = {}): Promise<Server & { env: Env }> {
  const storage = settings.DATA_DIR ? {} : await emptyStorage();
  const env = { STAND_INS: '1', PORT: '0', LOG_LEVEL: 'error', ...storage, ...settings };
  const server = await openServer(readSettings(env));
  let closing: Promise<void> | undefined;
  const close = (): Promise<void> => (closing ??= server.close());
  onTestFinished(close);
  return { ...server, close, env };
}
