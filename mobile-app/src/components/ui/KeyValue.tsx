import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type TextTone } from './Text';

type KeyValueProps = { label: string; value: string; strong?: boolean; tone?: TextTone; testID?: string };

export function KeyValue({ label, value, strong = false, tone, testID }: KeyValueProps): ReactElement {
  return (
    <View testID={testID} className="flex-row items-start justify-between gap-4">
      <Text variant={strong ? 'strong' : 'body'} tone={strong ? 'ink' : 'slate'} className="shrink">
        {label}
      </Text>
      <Text variant={strong ? 'heading' : 'strong'} tone={tone} className="max-w-[62%] shrink-0 text-right">
        {value}
      </Text>
    </View>
  );
}

/** About how many large characters fit across a small phone. */
const STRIP_CHARACTERS = 18;

type FigureStripProps = { figures: { label: string; value: string; tone?: TextTone }[] };

/** A few figures side by side, such as previous reading, current reading and usage. */
export function FigureStrip({ figures }: FigureStripProps): ReactElement {
  const isCrowded = figures.some(({ value }) => value.length * figures.length > STRIP_CHARACTERS);
  return (
    <View className="flex-row rounded-field bg-ground py-3">
      {figures.map(({ label, value, tone }, index) => (
        <View
          key={label}
          className={`flex-1 items-center gap-1 px-1 ${index > 0 ? 'border-l border-line' : ''}`}
        >
          <Text variant="caption" tone="hint" className="text-center">
            {label}
          </Text>
          <Text variant={isCrowded ? 'strong' : 'amount'} tone={tone} className="max-w-full text-center">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
