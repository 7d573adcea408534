import { repriceBills } from '@core/api/bills';
import { later, type Period, periodOf, periodRange } from '@core/period';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Select } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useLedgerAction } from '@/hooks/useLedgerAction';
import { useSession } from '@/hooks/useSession';
import { useTariffs } from '@/hooks/useTariffs';

import { ActionSheet } from './ActionSheet';

type RepriceSheetProps = {
  period?: Period;
  /** With `period`, narrows it to one bill. */
  customerId?: string;
  onClose: () => void;
};

export function RepriceSheet({ period, customerId, onClose }: RepriceSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { firstPeriod } = useSession().utility;
  const tariffs = useTariffs(!customerId).data ?? [];
  const latest = later(firstPeriod, periodOf(format.today()));
  const action = useLedgerAction({
    endpoint: repriceBills,
    initial: { period: period ?? latest, tariffId: '' },
    toInput: (values) => ({ period: values.period, tariffId: values.tariffId || undefined, customerId }),
    onDone: onClose,
  });
  return (
    <ActionSheet name="reprice" action={action} onClose={onClose}>
      {!customerId && (
        <>
          <Select
            label={t('actions.reprice.period')}
            options={periodRange(firstPeriod, latest)
              .reverse()
              .map((value) => ({ value, label: format.period(value) }))}
            {...action.form.field('period')}
          />
          <Select
            label={t('tariffs.one')}
            options={[
              { value: '', label: t('actions.reprice.allTariffs') },
              ...tariffs.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            {...action.form.field('tariffId')}
          />
        </>
      )}
    </ActionSheet>
  );
}
