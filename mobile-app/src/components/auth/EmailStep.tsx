import { requestCode } from '@core/api/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { Button, Notice, Submit, TextField } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { call } from '@/services/api';
import { chooseServer } from '@/services/server';
import { serverStore } from '@/services/server-store';
import { sessionStore } from '@/services/session-store';

import { AuthFrame } from './AuthFrame';
import { PasskeyButton } from './PasskeyButton';

export function EmailStep({
  email,
  onSent,
}: {
  email: string;
  onSent: (email: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const expired = useStore(sessionStore, (state) => state.expired);
  const origin = useStore(serverStore, (state) => state.origin);
  const form = useForm({
    schema: requestCode.body,
    initial: { email },
    onSubmit: (body) => call(requestCode, { body }).then(() => onSent(body.email)),
  });
  return (
    <AuthFrame title={t('auth.signIn')}>
      <Notice tone="warning" message={expired ? t('errors.unauthenticated') : null} />
      <TextField
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => void form.submit()}
        {...form.field('email')}
      />
      <Submit form={form} submitLabel={t('auth.sendCode')} />
      <PasskeyButton />
      {Platform.OS !== 'web' && origin && (
        <Button
          compact
          variant="quiet"
          label={t('auth.server.change', { host: new URL(origin).host })}
          onPress={() => chooseServer(null)}
        />
      )}
    </AuthFrame>
  );
}
