import type { Reading } from '@core/api/readings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureStrip, Notice } from '@/components/ui';

type Figures = Pick<Reading, 'previousValue' | 'carriedM3' | 'rollover'> & {
  value: number | null;
  usageM3: number | null;
};

/** Both readings and the usage, with the reason whenever usage is not simply one less the other. */
export function ReadingFigures({ reading }: { reading: Figures }): ReactElement {
  const { t } = useTranslation();
  const { previousValue, value, usageM3, carriedM3, rollover } = reading;
  return (
    <>
      <FigureStrip
        figures={[
          { label: t('readings.previous'), value: String(previousValue) },
          { label: t('readings.current'), value: String(value ?? '–') },
          {
            label: t('readings.usage'),
            value: usageM3 === null ? '–' : t('common.m3', { value: usageM3 }),
            tone: 'teal',
          },
        ]}
      />
      <Notice message={carriedM3 > 0 ? t('readings.carried', { m3: carriedM3 }) : null} />
      <Notice message={rollover ? t('readings.rolledOver') : null} />
    </>
  );
}
