import type { Photo as FoundPhoto } from '@core/api/readings';
import type { RoundCustomer } from '@core/api/round';
import { type Period, periodOf } from '@core/period';
import { closedReason } from '@core/standing';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AfterReading } from '@/components/round/AfterReading';
import { ReadingSaved } from '@/components/round/ReadingSaved';
import { TakeReading } from '@/components/round/TakeReading';
import { VisitScreen, WithCustomer } from '@/components/round/VisitScreen';
import { EmptyState, Photo } from '@/components/ui';
import { useHeld } from '@/hooks/useHeld';
import { useTerms, useToday } from '@/hooks/useRound';
import { codeText } from '@/lib/error-text';
import { currentRound } from '@/services/round/device';
import type { MeterPhoto } from '@/services/round/photo-limits';
import type { ReadingItem } from '@/services/round/sync-item';
import { readablePeriods } from '@/services/round/tasks';

type Saved = { item: ReadingItem; found: FoundPhoto | null };

function MeterReading({ customer }: { customer: RoundCustomer }): ReactElement {
  const { t } = useTranslation();
  const terms = useTerms();
  const today = useToday();
  const [before, whileHeld] = useHeld(customer);
  const [photo, setPhoto] = useState<MeterPhoto | null>(null);
  const [saved, setSaved] = useState<Saved | null>(null);
  useEffect(() => photo?.release, [photo]);
  // Kept apart from the live customer, who changes during a save, so that the form is not drawn again then.
  const periods = useMemo((): [Period, ...Period[]] | null => {
    const [first, ...others] = before.erasedAt ? [] : readablePeriods(before, terms, today);
    return first === undefined ? null : [first, ...others];
  }, [before, terms, today]);

  if (saved) {
    return (
      <ReadingSaved
        key={saved.item.id}
        customer={customer}
        before={before}
        item={saved.item}
        onSettle={async (draft) =>
          setSaved({ ...saved, item: await currentRound().saveReading(draft, null) })
        }
      >
        <Photo uri={photo?.uri} found={saved.found} className="h-44 w-full" />
      </ReadingSaved>
    );
  }

  if (!periods) {
    const period = periodOf(today);
    const reason = closedReason(customer, terms, period) ?? 'customer_erased';
    return (
      <VisitScreen customer={customer} footer={<AfterReading customer={customer} period={period} />}>
        <EmptyState icon={CircleCheck} title={t('round.read.closed')} message={codeText(reason)} />
      </VisitScreen>
    );
  }
  return (
    <TakeReading
      customer={before}
      periods={periods}
      photo={photo}
      onPhoto={setPhoto}
      onSave={(draft, found) =>
        whileHeld(async () =>
          setSaved({ found, item: await currentRound().saveReading(draft, photo?.file ?? null) }),
        )
      }
    />
  );
}

export function MeterReadingScreen(): ReactElement {
  const { t } = useTranslation();
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  return (
    <WithCustomer id={customerId} title={t('round.readMeter')}>
      {(customer) => <MeterReading key={customer.id} customer={customer} />}
    </WithCustomer>
  );
}
