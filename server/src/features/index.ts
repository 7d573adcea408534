import type { Feature } from '../http/api';
import { accounts } from './accounts/routes';
import { round } from './round/routes';
import { messages } from './messages/routes';
import { system } from './system/routes';

/** Jobs that are due together run in this order. */
export const FEATURES: Feature[] = [system, accounts, round, messages];
