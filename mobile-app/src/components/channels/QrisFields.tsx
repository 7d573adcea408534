import { type Channels, setUpQris } from '@core/api/channels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, LeaveGuard, Select, Submit } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { toast } from '@/lib/toast';
import { mutate } from '@/services/queries';

import { AddressCard, CodeField, SecretField } from './SetUpParts';

export function QrisFields({ providers, qris: saved }: Pick<Channels, 'providers' | 'qris'>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: setUpQris.body,
    initial: {
      ...(saved ?? {
        provider: providers[0]?.name ?? '',
        merchantId: '',
        storeId: '',
        terminalId: '',
        clientId: '',
      }),
      clientSecret: '',
      privateKey: '',
      providerPublicKey: '',
    },
    onSubmit: async (body) => {
      await mutate(setUpQris, { body });
      toast(t('common.saved'));
    },
  });
  const { field, values } = form;
  const isSaved = saved?.provider === values.provider;
  const provider = providers.find(({ name }) => name === values.provider);
  return (
    <>
      <Card>
        <Select
          label={t('channels.setUp.qris.provider')}
          options={providers.map(({ name }) => ({ value: name, label: name }))}
          {...field('provider')}
        />
        {(['merchantId', 'storeId', 'terminalId', 'clientId'] as const).map((name) => (
          <CodeField key={name} label={t(`channels.setUp.qris.${name}`)} {...field(name)} />
        ))}
        <SecretField
          isSaved={isSaved}
          label={t('channels.setUp.qris.clientSecret')}
          {...field('clientSecret')}
        />
        <SecretField
          isSaved={isSaved}
          label={t('channels.setUp.qris.privateKey')}
          hint={t('channels.setUp.qris.privateKeyHint')}
          {...field('privateKey')}
        />
        <SecretField
          multiline
          isSaved={isSaved}
          label={t('channels.setUp.qris.providerPublicKey')}
          hint={t('channels.setUp.qris.providerPublicKeyHint')}
          {...field('providerPublicKey')}
        />
        <Submit form={form} />
        <LeaveGuard {...form} />
      </Card>
      {provider && <AddressCard label={t('channels.setUp.qris.notify')} address={provider.notifyUrl} />}
    </>
  );
}
