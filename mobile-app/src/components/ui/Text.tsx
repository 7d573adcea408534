import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  figure: 'font-bold text-figure',
  title: 'font-bold text-2xl',
  amount: 'font-bold text-xl',
  heading: 'font-semibold text-lg',
  strong: 'font-semibold text-base',
  body: 'font-regular text-base',
  label: 'font-semibold text-sm',
  small: 'font-regular text-sm',
  caption: 'font-semibold text-xs',
};

const TONES = {
  ink: 'text-ink',
  slate: 'text-slate',
  hint: 'text-hint',
  teal: 'text-teal',
  amber: 'text-amber',
  red: 'text-red',
  green: 'text-green',
  white: 'text-white',
};

export type TextTone = keyof typeof TONES;

type TextProps = NativeTextProps & { variant?: keyof typeof VARIANTS; tone?: TextTone };

/** All text goes through here, so that it has the bundled font and a colour that reads in sunlight. */
export function Text({ variant = 'body', tone = 'ink', className = '', ...props }: TextProps): ReactElement {
  return <NativeText className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`} {...props} />;
}
