import type { CustomerLabel } from '@core/api/customers';
import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc, ListRow, RowGroup } from '@/components/ui';
import { joinFacts } from '@/lib/join-facts';
import { customerName } from '@/lib/names';

/** Whose bill or reading this is. */
export function CustomerLink({ customer }: { customer: CustomerLabel }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconDisc as={User} />}
        title={customerName(t, customer)}
        subtitle={joinFacts(customer.customerNo, customer.address)}
        onPress={() => router.navigate(`/customers/${customer.id}`)}
      />
    </RowGroup>
  );
}
