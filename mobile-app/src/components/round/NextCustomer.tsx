import type { Period } from '@core/period';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components/ui';

import { useNextCustomer } from '@/hooks/useTasks';
import { joinFacts } from '@/lib/join-facts';
import { openSection } from '@/lib/open-section';

type NextCustomerProps = { afterId: string; period: Period; primary: boolean };

/** On to the next door of the round, within the address that Tasks is filtered to. */
export function NextCustomer({ afterId, period, primary }: NextCustomerProps): ReactElement {
  const { t } = useTranslation();
  const next = useNextCustomer(period, afterId);
  const variant = primary ? 'primary' : 'secondary';
  if (!next)
    return (
      <Button
        variant={variant}
        icon={ListChecks}
        label={t('round.toTasks')}
        onPress={() => openSection('/tasks')}
      />
    );
  return (
    <>
      <Button
        variant={variant}
        icon={ArrowRight}
        label={t('round.next')}
        onPress={() => router.replace(`/read/${next.id}`)}
      />
      <Text variant="small" tone="slate" numberOfLines={1} className="text-center">
        {joinFacts(next.name, next.address)}
      </Text>
    </>
  );
}
