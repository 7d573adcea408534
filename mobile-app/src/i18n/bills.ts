import type { Words } from './words';

export const bills = {} as const satisfies Words;
