import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, colors } from '@/constants/theme';

import { STATUS_TONES, type StatusTone } from './tones';

export type IconShape = LucideIcon;

type IconProps = { as: IconShape; color?: ColorName; size?: number };

/** Icons only decorate: the control or text beside them carries the name. */
export function Icon({ as: Shape, color = 'ink', size = 20 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={size} />
    </View>
  );
}

type IconDiscProps = { as: IconShape; tone?: StatusTone; large?: boolean };

export function IconDisc({ as, tone = 'info', large = false }: IconDiscProps): ReactElement {
  const { ground, text } = STATUS_TONES[tone];
  return (
    <View
      className={`items-center justify-center rounded-full ${ground} ${large ? 'h-16 w-16' : 'h-10 w-10'}`}
    >
      <Icon as={as} color={text} size={large ? 28 : 20} />
    </View>
  );
}
