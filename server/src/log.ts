import { pino, type Logger } from 'pino';
import type { Settings } from './settings';

export function openLog(settings: Settings): Logger {
  return pino({ level: settings.LOG_LEVEL });
}
