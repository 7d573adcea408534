import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

export type TimelineEntry = { id: string; title: string; when: string; details: (string | false | null)[] };

/** Things that happened, newest first. */
export function Timeline({ entries }: { entries: TimelineEntry[] }): ReactElement {
  return (
    <Card>
      <View>
        {entries.map(({ id, title, when, details }, index) => {
          const isLast = index === entries.length - 1;
          return (
            <View key={id} className="flex-row gap-3">
              <View className="items-center pt-1.5">
                <View
                  className={`h-3 w-3 rounded-full ${index === 0 ? 'bg-teal' : 'border-2 border-outline'}`}
                />
                {!isLast && <View className="mt-1.5 w-0.5 flex-1 bg-line" />}
              </View>
              <View className={`flex-1 gap-0.5 ${isLast ? '' : 'pb-4'}`}>
                <Text variant="strong">{title}</Text>
                <Text variant="small" tone="hint">
                  {when}
                </Text>
                {details.filter(Boolean).map((detail, line) => (
                  <Text key={line} variant="small" tone="slate">
                    {detail}
                  </Text>
                ))}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
