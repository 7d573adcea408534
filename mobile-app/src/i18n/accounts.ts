import type { ErrorWords, Words } from './words';

export const accounts = {} as const satisfies Words;

export const accountsErrors = {} as const satisfies ErrorWords;
