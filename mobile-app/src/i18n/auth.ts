import type { Words } from './words';

export const auth = {} as const satisfies Words;
