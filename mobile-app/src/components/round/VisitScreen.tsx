import type { RoundCustomer } from '@core/api/round';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen } from '@/components/ui';
import { useRoundCustomer } from '@/hooks/useRound';
import { useFreshRound } from '@/hooks/useTasks';

import { whereabouts } from './words';

type VisitScreenProps = Omit<ComponentProps<typeof Screen>, 'title'> & { customer: RoundCustomer };

/** A step at one customer's door, under their name and address. */
export function VisitScreen({ customer, ...screen }: VisitScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      width="form"
      parent="/tasks"
      title={customer.name}
      subtitle={whereabouts(t, customer)}
      {...screen}
    />
  );
}

type WithCustomerProps = { id: string; title: string; children: (customer: RoundCustomer) => ReactElement };

/** Finds a customer in the phone's copy, which it refreshes if there is signal. */
export function WithCustomer({ id, title, children }: WithCustomerProps): ReactElement {
  useFreshRound();
  const query = useRoundCustomer(id);
  if (query.data) return children(query.data);
  return (
    <Screen width="form" parent="/tasks" title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
