import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureStrip } from '@/components/ui';

type UsageStripProps = { previous: number; current?: number; usageM3?: number };

export function UsageStrip({ previous, current, usageM3 }: UsageStripProps): ReactElement {
  const { t } = useTranslation();
  const usage = usageM3 === undefined ? '–' : t('common.m3', { value: usageM3 });
  return (
    <FigureStrip
      figures={[
        { label: t('readings.previous'), value: String(previous) },
        { label: t('readings.current'), value: String(current ?? '–') },
        { label: t('readings.usage'), value: usage, tone: 'teal' },
      ]}
    />
  );
}
