import { type ReactElement, useRef, useState } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { colors } from '@/constants/theme';
import { errorText } from '@/lib/error-text';
import { toast } from '@/lib/toast';

import { Icon, type IconShape } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { ground: 'bg-teal', text: 'white' },
  secondary: { ground: 'bg-teal-tint', text: 'teal' },
  quiet: { ground: '', text: 'teal' },
  danger: { ground: 'bg-red', text: 'white' },
  caution: { ground: 'bg-red-tint', text: 'red' },
} as const;

type ButtonProps = {
  label: string;
  /** While a returned promise is pending, the button spins and ignores taps. A rejection is shown as a toast. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconShape;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  accessibilityLabel?: string;
  className?: string;
};

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    disabled = false,
    compact = false,
    className = '',
  } = props;
  const { ground, text } = VARIANTS[variant];
  const [working, setWorking] = useState(false);
  // A ref as well as state: the second tap of a double tap can land before the next render.
  const inFlight = useRef(false);
  const busy = working || props.busy === true;

  const press = (): void => {
    if (inFlight.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    inFlight.current = true;
    setWorking(true);
    void result
      .catch((error: unknown) => toast(errorText(error), 'danger'))
      .finally(() => {
        inFlight.current = false;
        setWorking(false);
      });
  };

  const size = compact ? 'min-h-touch px-4' : 'min-h-14 px-5';
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-75 ${size} ${ground} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon as={icon} color={text} />
      )}
      <Text variant={compact ? 'label' : 'strong'} tone={text} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

type IconButtonProps = { icon: IconShape; label: string; onPress: () => void; onDark?: boolean };

export function IconButton({ icon, label, onPress, onDark = false }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`h-touch w-touch items-center justify-center rounded-full active:opacity-60 ${onDark ? 'bg-black/60' : ''}`}
    >
      <Icon as={icon} color={onDark ? 'white' : 'ink'} size={24} />
    </Pressable>
  );
}
