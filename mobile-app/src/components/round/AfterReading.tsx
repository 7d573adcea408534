import type { RoundCustomer } from '@core/api/round';
import type { Period } from '@core/period';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

import { NextCustomer } from './NextCustomer';

type AfterReadingProps = {
  customer: RoundCustomer;
  period: Period;
  /** The screen's main button is elsewhere. */
  isQuiet?: boolean;
};

/** The two ways on from a meter that has been read. */
export function AfterReading({ customer, period, isQuiet = false }: AfterReadingProps): ReactElement {
  const { t } = useTranslation();
  const owes = customer.balance > 0;
  const collect = (): void =>
    router.replace({ pathname: '/collect/[customerId]', params: { customerId: customer.id, round: period } });
  return (
    <>
      {owes && (
        <Button
          variant={isQuiet ? 'secondary' : 'primary'}
          icon={Banknote}
          label={t('round.takePayment')}
          onPress={collect}
        />
      )}
      <NextCustomer afterId={customer.id} period={period} primary={!owes && !isQuiet} />
    </>
  );
}
