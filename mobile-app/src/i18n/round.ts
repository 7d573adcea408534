import type { Words } from './words';

export const round = {} as const satisfies Words;
