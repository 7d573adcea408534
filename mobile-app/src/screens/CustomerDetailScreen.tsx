import { currentValue } from '@core/meter/meter';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SendBill } from '@/components/channels/SendBill';
import { CustomerActions } from '@/components/customers/CustomerActions';
import { InstallationHistory } from '@/components/customers/InstallationHistory';
import { OwedCard } from '@/components/customers/OwedCard';
import { ProfileCard } from '@/components/customers/ProfileCard';
import { ReadingList } from '@/components/customers/ReadingList';
import { Statement } from '@/components/customers/Statement';
import { PersonalData } from '@/components/privacy/PersonalData';
import { CopyAge } from '@/components/round/CopyAge';
import { WaitingItems } from '@/components/round/WaitingItems';
import { Button, Columns, Notice, QueryView, Screen } from '@/components/ui';
import { useCustomerHistory } from '@/hooks/useCustomerHistory';
import { useRoundCustomer, useWaitingCount } from '@/hooks/useRound';
import { useSession } from '@/hooks/useSession';
import { joinFacts } from '@/lib/join-facts';
import { customerName } from '@/lib/names';
import { isGone, isUnreachable } from '@/services/api-error';

export function CustomerDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isManager } = useSession();
  const query = useCustomerHistory(id);
  const copy = useRoundCustomer(id).data;
  const hasWaiting = useWaitingCount() > 0;

  const history = isGone(query.error) ? undefined : query.data;
  // The device's copy works with no signal and counts what is queued. Otherwise the server's figures match its statement.
  const fromCopy = copy && {
    customer: copy,
    debts: copy.standing.account.debts,
    meterValue: currentValue(copy.standing.meter),
  };
  const standing = history && !query.error && !hasWaiting ? history : (fromCopy ?? history);
  const customer = standing?.customer;

  const isOnlyCopy = copy !== undefined && history === undefined && isUnreachable(query.error);
  const statement = isOnlyCopy ? (
    <Notice message={t('customers.statement.offline')}>
      <Button
        compact
        variant="quiet"
        className="self-start bg-white"
        label={t('common.retry')}
        onPress={() => query.refetch()}
      />
    </Notice>
  ) : (
    <QueryView query={query}>{(loaded) => <Statement history={loaded} />}</QueryView>
  );
  return (
    <Screen
      title={customer ? customerName(t, customer) : t('customers.one')}
      subtitle={joinFacts(customer?.customerNo, customer?.address)}
      parent="/customers"
      action={isManager && history && <CustomerActions history={history} />}
    >
      {standing ? (
        <Columns
          first={
            <>
              {isManager && history && <PersonalData customer={history.customer} place="top" />}
              <OwedCard customer={standing.customer} debts={standing.debts}>
                <SendBill bill={history?.bills.find(({ status }) => status !== 'void')} />
              </OwedCard>
              <CopyAge onlyIfOld />
              <WaitingItems customerId={id} />
              {statement}
            </>
          }
          second={
            <>
              {history && <ReadingList readings={history.readings} />}
              <ProfileCard
                customer={standing.customer}
                tariffName={copy?.tariff.name}
                meterValue={standing.meterValue}
              />
              {history && <InstallationHistory history={history} />}
              {isManager && history && <PersonalData customer={history.customer} place="end" />}
            </>
          }
        />
      ) : (
        statement
      )}
    </Screen>
  );
}
