import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RolloverCheckbox } from '@/components/actions/RolloverCheckbox';
import { Checkbox } from '@/components/ui';
import { useSession } from '@/hooks/useSession';

export function LowerValueChoice(props: ComponentProps<typeof RolloverCheckbox>): ReactElement {
  const { t } = useTranslation();
  const { isManager } = useSession();
  return isManager ? (
    <RolloverCheckbox {...props} />
  ) : (
    <Checkbox label={t('round.read.askManager')} {...props} />
  );
}
