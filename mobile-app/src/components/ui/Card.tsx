import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

type CardProps = {
  children: ReactNode;
  /** No padding or gap, for rows that run from edge to edge. */
  flush?: boolean;
  onPress?: () => void;
  className?: string;
  testID?: string;
};

export function Card({ children, flush = false, onPress, className = '', testID }: CardProps): ReactElement {
  const look = `rounded-card bg-white shadow-card ${flush ? 'overflow-hidden' : 'gap-3 p-4'} ${className}`;
  return onPress ? (
    <Pressable role="button" onPress={onPress} testID={testID} className={`${look} active:opacity-75`}>
      {children}
    </Pressable>
  ) : (
    <View testID={testID} className={look}>
      {children}
    </View>
  );
}

type SectionProps = { title: string; action?: ReactNode; children: ReactNode; testID?: string };

/** A titled group on a screen. */
export function Section({ title, action, children, testID }: SectionProps): ReactElement {
  return (
    <View className="gap-2" testID={testID}>
      <View className="min-h-8 flex-row items-center justify-between gap-3">
        <Text role="heading" aria-level={2} variant="heading" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-line" />;
}

/** Two columns on a wide screen; on a phone, `first` above `second`. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  return (
    <View className="gap-4 wide:flex-row wide:items-start">
      <View className="gap-4 wide:flex-1">{first}</View>
      <View className="gap-4 wide:flex-1">{second}</View>
    </View>
  );
}
