import { deleteCustomer, EraseChoices, eraseCustomer, type ErasureStatus } from '@core/api/privacy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openSection } from '@/lib/open-section';
import { toast } from '@/lib/toast';
import { ApiError } from '@/services/api-error';
import { mutate } from '@/services/queries';

import { type Form, useForm } from './useForm';

type Answers = {
  extent: 'whole' | 'contact' | null;
  debt: 'keep' | 'write_off' | null;
  toldInPerson: boolean;
  isUnderstood: boolean;
};

type Erasure = {
  form: Form<Answers>;
  /** Every question has its answer. None has a default, since none can be taken back. */
  isReady: boolean;
  isWhole: boolean;
  /** False when deleting a customer who was entered by mistake. */
  sendsNotice: boolean;
  noticeFailed: boolean;
};

export function useErasure(id: string, status: ErasureStatus, onDone: () => void): Erasure {
  const { t } = useTranslation();
  const [noticeFailed, setNoticeFailed] = useState(false);
  const { balance, canDelete, stage, openRequest } = status;

  const send = async (body: EraseChoices): Promise<void> => {
    const params = { id };
    if (body.keepSupplying || !canDelete) return mutate(eraseCustomer, { params, body });
    await mutate(deleteCustomer, { params, query: { toldInPerson: String(body.toldInPerson) } });
    openSection('/customers');
  };

  const initial: Answers = {
    extent: stage === 'intact' ? null : 'whole',
    debt: null,
    toldInPerson: false,
    isUnderstood: false,
  };
  const form = useForm({
    schema: EraseChoices,
    initial,
    toInput: ({ extent, debt, toldInPerson }) =>
      extent === 'contact'
        ? { keepSupplying: true, toldInPerson }
        : { debt: balance < 0 ? 'keep' : (debt ?? undefined), toldInPerson },
    onSubmit: async (body) => {
      await send(body).catch((error: unknown) => {
        if (error instanceof ApiError && error.code === 'notice_failed') setNoticeFailed(true);
        throw error;
      });
      toast(t('accounts.privacy.resident.done'));
      onDone();
    },
  });

  const { extent, debt, isUnderstood } = form.values;
  const isWhole = extent === 'whole';
  return {
    form,
    isReady: isUnderstood && extent !== null && !(isWhole && balance > 0 && debt === null),
    isWhole,
    sendsNotice: extent !== null && !(isWhole && canDelete && !openRequest),
    noticeFailed,
  };
}
