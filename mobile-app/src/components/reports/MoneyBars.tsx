import type { Report } from '@core/api/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Text } from '@/components/ui';
import { colors, fonts } from '@/constants/theme';
import { useLanguage } from '@/i18n/language';

const AXIS_WIDTH = 52;
const SECTIONS = 4;
const SCALES = [
  [1e9, 'billion'],
  [1e6, 'million'],
  [1e3, 'thousand'],
] as const;
/** The room that a day's number or a month's short name needs. */
const LABEL_WIDTH = 34;

type MoneyBarsProps = { series: Report['series']; width: number; height: number };

/** The smallest round step of which four reach the tallest bar. */
function stepFor(tallest: number): number {
  const least = Math.max(tallest / SECTIONS, 1000);
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 1.5, 2, 2.5, 3, 4, 5].find((factor) => factor * power >= least) ?? 10);
}

/** Loaded only when a report is shown, since the chart library is large. */
export default function MoneyBars({ series, width, height }: MoneyBarsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const slot = (width - AXIS_WIDTH) / series.length;
  const barWidth = slot * 0.38;
  const step = stepFor(Math.max(...series.flatMap(({ billed, received }) => [billed, received])));
  const every = Math.ceil(LABEL_WIDTH / slot);

  const short = (amount: number): string => {
    const [size, name] = SCALES.find(([least]) => amount >= least) ?? [];
    return size
      ? `${(amount / size).toLocaleString(language)} ${t(`reports.scale.${name}`)}`
      : String(amount);
  };
  const nameOf = (when: string): string =>
    when.length > 7
      ? String(Number(when.slice(8)))
      : new Date(when).toLocaleDateString(language, { month: 'short', timeZone: 'UTC' });

  return (
    <View>
      <BarChart
        data={series.flatMap(({ billed, received }) => [
          { value: billed, frontColor: colors.outline, spacing: 0 },
          { value: Math.max(0, received), frontColor: colors.teal, spacing: slot - 2 * barWidth },
        ])}
        width={width - AXIS_WIDTH}
        height={height}
        barWidth={barWidth}
        initialSpacing={slot / 2 - barWidth}
        endSpacing={0}
        barBorderTopLeftRadius={2}
        barBorderTopRightRadius={2}
        noOfSections={SECTIONS}
        maxValue={step * SECTIONS}
        yAxisLabelTexts={Array.from({ length: SECTIONS + 1 }, (_, at) => short(at * step))}
        yAxisLabelWidth={AXIS_WIDTH}
        yAxisTextStyle={{ color: colors.hint, fontFamily: fonts.regular, fontSize: 12 }}
        yAxisThickness={0}
        xAxisColor={colors.outline}
        xAxisLabelsHeight={0}
        rulesColor={colors.line}
        rulesType="solid"
        disableScroll
        disablePress
      />
      {/* The library centres a label under one bar; these belong under a pair. */}
      <View className="h-5">
        {series.map(({ when }, at) =>
          at % every === 0 ? (
            <Text
              key={when}
              variant="caption"
              tone="hint"
              className="absolute text-center"
              style={{ left: AXIS_WIDTH + (at + 0.5) * slot - LABEL_WIDTH / 2, width: LABEL_WIDTH }}
            >
              {nameOf(when)}
            </Text>
          ) : null,
        )}
      </View>
    </View>
  );
}
