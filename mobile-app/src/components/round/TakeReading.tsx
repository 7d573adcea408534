import type { Photo } from '@core/api/readings';
import type { RoundCustomer } from '@core/api/round';
import type { Period } from '@core/period';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveGuard, Pills, Submit } from '@/components/ui';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { useFormat } from '@/hooks/useFormat';
import { useReadingForm } from '@/hooks/useReadingForm';
import type { MeterPhoto } from '@/services/round/photo-limits';
import type { Draft, ReadingItem } from '@/services/round/sync-item';

import { MeterCamera } from './MeterCamera';
import { PhotoWell } from './PhotoWell';
import { ReadingFields } from './ReadingFields';
import { VisitScreen } from './VisitScreen';

type TakeReadingProps = {
  customer: RoundCustomer;
  /** The months that can be read, the one to offer first. */
  periods: [Period, ...Period[]];
  photo: MeterPhoto | null;
  onPhoto: (photo: MeterPhoto) => void;
  onSave: (draft: Draft<ReadingItem>, found: Photo | null) => Promise<void>;
};

/** The camera, and then the form. Without a camera it is the form alone. */
export function TakeReading({ customer, periods, photo, onPhoto, onSave }: TakeReadingProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const access = useCameraAccess();
  const [isCameraBroken, setCameraBroken] = useState(false);
  const [wantsCamera, setWantsCamera] = useState(true);
  const [chosenPeriod, setPeriod] = useState(periods[0]);
  const period = periods.includes(chosenPeriod) ? chosenPeriod : periods[0];
  const state = useReadingForm({
    customer,
    period,
    photo,
    save: onSave,
  });
  const { clearValue } = state;
  const hasCamera = access !== 'denied' && !isCameraBroken;

  const accept = (taken: MeterPhoto): void => {
    clearValue();
    onPhoto(taken);
    setWantsCamera(false);
  };

  if (hasCamera && wantsCamera) {
    return (
      <VisitScreen customer={customer} scroll={false}>
        <MeterCamera
          isAllowed={access === 'granted'}
          onPhoto={accept}
          onType={() => setWantsCamera(false)}
          onUnavailable={() => setCameraBroken(true)}
        />
        <LeaveGuard {...state.form} />
      </VisitScreen>
    );
  }
  const label = t(state.outlook?.reviewReasons.length ? 'round.read.saveForReview' : 'round.read.confirm');
  return (
    <VisitScreen customer={customer} footer={<Submit form={state.form} submitLabel={label} />}>
      {periods.length > 1 && (
        <Pills
          label={t('round.read.month')}
          options={[...periods].sort().map((value) => ({ value, label: format.period(value) }))}
          value={period}
          onChange={setPeriod}
        />
      )}
      <PhotoWell
        photo={photo}
        reading={state.photoReading}
        onCamera={hasCamera ? () => setWantsCamera(true) : null}
        onPhoto={accept}
      />
      <ReadingFields customer={customer} period={period} hasPhoto={photo !== null} state={state} />
      <LeaveGuard {...state.form} />
    </VisitScreen>
  );
}
