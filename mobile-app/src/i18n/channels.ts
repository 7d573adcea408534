import type { ErrorWords, Words } from './words';

export const channels = {} as const satisfies Words;

export const channelsErrors = {} as const satisfies ErrorWords;
