import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import type { ReadingEntry } from '@/services/round/drafts';

/** What insisting on a value below the previous one means: a manager marks a rollover, an officer asks one. */
export function insistence(
  isManager: boolean,
  insists: boolean,
): Pick<ReadingEntry, 'rollover' | 'askManager'> {
  return { rollover: insists && isManager, askManager: insists && !isManager };
}

export function LowerValueChoice(field: {
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { isManager } = useSession();
  return <Checkbox label={t(isManager ? 'round.read.rollover' : 'round.read.askManager')} {...field} />;
}
