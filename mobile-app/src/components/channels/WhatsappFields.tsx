import { type Channels, setUpWhatsapp } from '@core/api/channels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Checkbox, LeaveGuard, Notice, NumberField, Submit } from '@/components/ui';
import { typedNumber, useForm } from '@/hooks/useForm';
import { toast } from '@/lib/toast';
import { mutate } from '@/services/queries';

import { CodeField, SecretField } from './SetUpParts';

export function WhatsappFields({ saved }: { saved: Channels['whatsapp'] }): ReactElement {
  const { t } = useTranslation();
  const isSaved = saved !== null;
  const form = useForm({
    schema: setUpWhatsapp.body,
    initial: {
      phoneNumberId: saved?.phoneNumberId ?? '',
      accessToken: '',
      appSecret: '',
      verifyToken: '',
      dailyLimit: typedNumber(saved?.dailyLimit ?? 250),
      hasConsent: isSaved,
    },
    onSubmit: async (body) => {
      await mutate(setUpWhatsapp, { body });
      toast(t('common.saved'));
    },
  });
  const { field } = form;
  return (
    <Card>
      <CodeField
        inputMode="numeric"
        label={t('channels.setUp.whatsapp.phoneNumberId')}
        hint={t('channels.setUp.whatsapp.phoneNumberIdHint')}
        {...field('phoneNumberId')}
      />
      <SecretField
        isSaved={isSaved}
        label={t('channels.setUp.whatsapp.accessToken')}
        {...field('accessToken')}
      />
      <SecretField isSaved={isSaved} label={t('channels.setUp.whatsapp.appSecret')} {...field('appSecret')} />
      <SecretField
        isSaved={isSaved}
        label={t('channels.setUp.whatsapp.verifyToken')}
        hint={t('channels.setUp.whatsapp.verifyTokenHint')}
        {...field('verifyToken')}
      />
      <NumberField
        label={t('channels.setUp.whatsapp.dailyLimit')}
        hint={t('channels.setUp.whatsapp.dailyLimitHint')}
        {...field('dailyLimit')}
      />
      <Checkbox
        label={t('channels.setUp.whatsapp.consent')}
        hint={t('channels.setUp.whatsapp.consentHint')}
        {...field('hasConsent')}
      />
      <Notice tone="danger" message={form.errorAt('hasConsent')} />
      <Submit form={form} />
      <LeaveGuard {...form} />
    </Card>
  );
}
