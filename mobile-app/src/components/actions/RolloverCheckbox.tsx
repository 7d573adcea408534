import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '@/components/ui';

type RolloverCheckboxProps = { meterDigits: number; value: boolean; onChange: (value: boolean) => void };

export function RolloverCheckbox({ meterDigits, value, onChange }: RolloverCheckboxProps): ReactElement {
  const { t } = useTranslation();
  const hint = t('actions.rolloverHint', { top: '9'.repeat(meterDigits) });
  return <Checkbox label={t('actions.rollover')} hint={hint} value={value} onChange={onChange} />;
}
