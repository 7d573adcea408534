import type { RoundCustomer } from '@core/api/round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ConfirmDialog, Notice } from '@/components/ui';
import { codeText } from '@/lib/error-text';
import { currentRound } from '@/services/round/device';
import { hasPhotoToUpload } from '@/services/round/send-item';
import { STUCK_AFTER_ATTEMPTS } from '@/services/round/sender';
import type { SyncItem } from '@/services/round/sync-item';

import { MendReading } from './MendReading';
import { MoveCash } from './MoveCash';

/** The refusals that another value or a note can put right. */
const MENDABLE = [
  'negative_usage',
  'value_too_long',
  'beyond_final_reading',
  'note_required',
  'invalid',
  'forbidden',
];

type QueueActionsProps = { item: SyncItem; customer: RoundCustomer | undefined };

/** Why an item is not getting through, and what can be done about it. */
export function QueueActions({ item, customer }: QueueActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'mend' | 'move' | 'discard' | 'dropPhoto' | null>(null);
  const close = (): void => setOpen(null);
  const { refusal } = item;
  const isPhotoStuck = !refusal && hasPhotoToUpload(item) && item.attempts >= STUCK_AFTER_ATTEMPTS;
  if (!refusal && !isPhotoStuck) return null;

  const isReading = item.kind === 'reading';
  const canMend = isReading && customer && MENDABLE.includes(refusal?.code ?? '');
  const canMove = !isReading && refusal?.code === 'not_found';
  const button = (
    label: string,
    onPress: () => unknown,
    variant: 'secondary' | 'caution' = 'secondary',
  ): ReactElement => <Button compact className="grow wide:grow-0" {...{ label, onPress, variant }} />;
  return (
    <View className="gap-3 px-4 pb-4">
      <Notice tone="danger" message={refusal && codeText(refusal.code, refusal.details)} />
      <Notice message={isReading ? null : t('round.queue.cashStays')} />
      <View className="flex-row flex-wrap gap-2">
        {isPhotoStuck && button(t('round.queue.withoutPhoto'), () => setOpen('dropPhoto'))}
        {canMend && button(t('round.queue.mend'), () => setOpen('mend'))}
        {canMove && button(t('round.queue.move'), () => setOpen('move'))}
        {refusal && button(t('round.queue.resend'), () => currentRound().resend(item))}
        {refusal && isReading && button(t('round.queue.discard'), () => setOpen('discard'), 'caution')}
      </View>
      {open === 'mend' && canMend && <MendReading item={item} customer={customer} onClose={close} />}
      {open === 'move' && !isReading && <MoveCash item={item} onClose={close} />}
      {open === 'discard' && isReading && (
        <ConfirmDialog
          danger
          title={t('round.queue.discardTitle')}
          message={t('round.queue.discardHint')}
          confirmLabel={t('round.queue.discard')}
          onConfirm={() => currentRound().discard(item)}
          onClose={close}
        />
      )}
      {open === 'dropPhoto' && isReading && (
        <ConfirmDialog
          title={t('round.queue.withoutPhoto')}
          message={t('round.queue.withoutPhotoHint')}
          confirmLabel={t('round.queue.withoutPhoto')}
          onConfirm={() => currentRound().dropPhoto(item)}
          onClose={close}
        />
      )}
    </View>
  );
}
