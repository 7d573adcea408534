import { getSignInOptions, requestCode, verifyCode } from '@core/api/accounts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice, Submit, TextField } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useForm } from '@/hooks/useForm';
import { toast } from '@/lib/toast';
import { call } from '@/services/api';
import { startSession } from '@/services/session';

import { AuthFrame } from './AuthFrame';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const delivery = useApiQuery(getSignInOptions, {}).data?.codeDelivery;
  // A code works once, so its token is kept in case the signal drops before the session has started.
  const [earned, setEarned] = useState<string | null>(null);
  const form = useForm({
    schema: verifyCode.body,
    initial: { email, code: '' },
    onSubmit: async (body) => {
      const token = earned ?? (await call(verifyCode, { body })).token;
      setEarned(token);
      await startSession(token);
    },
  });
  return (
    <AuthFrame title={t('auth.codeTitle')}>
      <Notice
        tone={delivery === 'terminal' ? 'warning' : 'info'}
        message={delivery && t(`auth.delivery.${delivery}`, { email })}
      />
      <TextField
        large
        autoFocus
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => void form.submit()}
        {...form.field('code')}
      />
      <Submit form={form} submitLabel={t('auth.signIn')} />
      <View className="flex-row justify-between">
        <Button compact variant="quiet" label={t('auth.otherEmail')} onPress={onBack} />
        <Button
          compact
          variant="quiet"
          label={t('auth.sendAgain')}
          onPress={() => call(requestCode, { body: { email } }).then(() => toast(t('auth.sentAgain')))}
        />
      </View>
    </AuthFrame>
  );
}
