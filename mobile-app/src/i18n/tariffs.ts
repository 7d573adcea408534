import type { Words } from './words';

export const tariffs = {} as const satisfies Words;
