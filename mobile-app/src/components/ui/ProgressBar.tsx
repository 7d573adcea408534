import type { ReactElement } from 'react';
import { View } from 'react-native';

type ProgressBarProps = { label: string; done: number; total: number };

/** `label` names the bar for screen readers; the caller shows the figures in words. */
export function ProgressBar({ label, done, total }: ProgressBarProps): ReactElement {
  const percent = total > 0 ? Math.min(100, Math.floor((done / total) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2.5 overflow-hidden rounded-full bg-line"
    >
      <View className="h-full rounded-full bg-teal" style={{ width: `${percent}%` }} />
    </View>
  );
}
