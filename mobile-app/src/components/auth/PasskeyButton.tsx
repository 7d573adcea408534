import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { canUsePasskeys, signInWithPasskey } from '@/services/passkeys';

export function PasskeyButton(): ReactElement | null {
  const { t } = useTranslation();
  if (!canUsePasskeys()) return null;
  return (
    <Button
      variant="secondary"
      icon={KeyRound}
      label={t('accounts.passkeys.signIn')}
      onPress={signInWithPasskey}
    />
  );
}
