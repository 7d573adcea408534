import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, TextField } from '@/components/ui';
import { errorText } from '@/lib/error-text';
import { parseServerAddress } from '@/lib/server-address';
import { chooseServer } from '@/services/server';

import { AuthFrame } from './AuthFrame';

/** Each utility runs its own server, so a phone build has to be told where. */
export function ServerStep(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  const connect = async (): Promise<void> => {
    const address = parseServerAddress(typed);
    if ('problem' in address) return setError(t(`auth.server.${address.problem}`));
    await chooseServer(address.origin).catch((failure: unknown) => setError(errorText(failure)));
  };

  return (
    <AuthFrame title={t('auth.server.title')}>
      <TextField
        label={t('auth.server.label')}
        hint={t('auth.server.hint')}
        error={error}
        value={typed}
        onChange={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label={t('auth.server.connect')} onPress={connect} />
    </AuthFrame>
  );
}
