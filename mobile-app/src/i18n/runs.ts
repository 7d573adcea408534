import type { Words } from './words';

export const runs = {} as const satisfies Words;
