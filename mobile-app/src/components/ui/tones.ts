import type { TextTone } from './Text';

/** The grounds that carry a status, each with the text colour that keeps its contrast. */
export const STATUS_TONES = {
  neutral: { ground: 'bg-line', text: 'slate' },
  info: { ground: 'bg-blue-tint', text: 'ink' },
  good: { ground: 'bg-green-tint', text: 'green' },
  warning: { ground: 'bg-amber-tint', text: 'amber' },
  danger: { ground: 'bg-red-tint', text: 'red' },
} as const satisfies Record<string, { ground: string; text: TextTone }>;

export type StatusTone = keyof typeof STATUS_TONES;
