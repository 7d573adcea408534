import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { STATUS_TONES, type StatusTone } from './tones';

const ICONS = { neutral: Info, info: Info, good: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

type NoticeProps = {
  message: string | null | undefined;
  title?: string;
  tone?: StatusTone;
  children?: ReactNode;
};

/** A message that stays on the page. With no message it draws nothing, so a form's error can be passed as it is. */
export function Notice({ message, title, tone = 'info', children }: NoticeProps): ReactElement | null {
  if (!message) return null;
  const { ground, text } = STATUS_TONES[tone];
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} className={`gap-3 rounded-field p-3 ${ground}`}>
      <View className="flex-row gap-2.5">
        <Icon as={ICONS[tone]} color={text} />
        <View className="flex-1 gap-0.5">
          {title ? (
            <Text variant="label" tone={text}>
              {title}
            </Text>
          ) : null}
          <Text variant="small" tone={text}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
