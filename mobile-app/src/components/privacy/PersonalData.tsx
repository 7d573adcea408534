import type { CustomerLabel } from '@core/api/customers';
import {
  type ErasureStatus,
  getErasureStatus,
  requestDeletion,
  withdrawDeletionRequest,
} from '@core/api/privacy';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, ConfirmDialog, Notice, QueryView, Section, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { newId } from '@/lib/id';
import { mutate } from '@/services/queries';

import { EraseSheet } from './EraseSheet';
import { RequestBadges } from './RequestBadges';

function ErasureCard({ customer, status }: { customer: CustomerLabel; status: ErasureStatus }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'accounts.privacy.resident' });
  const [open, setOpen] = useState<'erase' | 'withdraw' | null>(null);
  const onClose = (): void => setOpen(null);
  const { stage, balance, openRequest } = status;
  const noteRequest = (): Promise<unknown> =>
    mutate(requestDeletion, { params: { id: customer.id }, body: { id: newId() } });
  return (
    <Card>
      {openRequest ? (
        <>
          <Text variant="strong">{t('asked')}</Text>
          <View className="flex-row flex-wrap gap-1.5">
            <RequestBadges request={openRequest} />
          </View>
        </>
      ) : stage === 'intact' ? (
        <Text variant="small" tone="slate">
          {t('about')}
        </Text>
      ) : (
        <Notice tone={stage === 'erased' ? 'good' : 'info'} message={t(stage)} />
      )}
      {(stage === 'intact' || (stage === 'settling' && balance >= 0)) && (
        <Button compact variant="caution" icon={Trash} label={t('erase')} onPress={() => setOpen('erase')} />
      )}
      {stage === 'intact' && !openRequest && (
        <Button compact variant="quiet" label={t('note')} onPress={noteRequest} />
      )}
      {openRequest && (
        <Button compact variant="quiet" label={t('withdraw')} onPress={() => setOpen('withdraw')} />
      )}
      {open === 'erase' && <EraseSheet customer={customer} status={status} onClose={onClose} />}
      {open === 'withdraw' && openRequest && (
        <ConfirmDialog
          title={t('withdraw')}
          message={t('withdrawMessage')}
          confirmLabel={t('withdraw')}
          onConfirm={() => mutate(withdrawDeletionRequest, { params: { id: openRequest.id } })}
          onClose={onClose}
        />
      )}
    </Card>
  );
}

type PersonalDataProps = {
  customer: CustomerLabel;
  /** The screen has two places for this: the top while a request waits, and otherwise the end. */
  place: 'top' | 'end';
};

/** Where a manager sees a resident's request for deletion, and carries it out. */
export function PersonalData({ customer, place }: PersonalDataProps): ReactElement | null {
  const { t } = useTranslation();
  const query = useApiQuery(getErasureStatus, { params: { id: customer.id } });
  if (place !== (query.data?.openRequest ? 'top' : 'end')) return null;
  return (
    <Section title={t('accounts.privacy.resident.title')}>
      <QueryView query={query} skeletonRows={1}>
        {(status) => <ErasureCard customer={customer} status={status} />}
      </QueryView>
    </Section>
  );
}
