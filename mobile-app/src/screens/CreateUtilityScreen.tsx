import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AuthFrame } from '@/components/auth/AuthFrame';
import { UtilityForm } from '@/components/auth/UtilityForm';
import { DeleteMyData } from '@/components/privacy/DeleteMyData';
import { Button, Divider, Notice, Text } from '@/components/ui';
import { toast } from '@/lib/toast';
import { refreshSession, signOut } from '@/services/session';
import { sessionStore } from '@/services/session-store';

/** An account with no utility is either an officer who was not invited yet, or a new manager. */
export function CreateUtilityScreen(): ReactElement | null {
  const { t } = useTranslation();
  const me = useStore(sessionStore, (state) => state.me);
  const [creating, setCreating] = useState(false);
  const [deleting, setDeleting] = useState(false);
  if (!me) return null;
  if (creating) return <UtilityForm me={me} onBack={() => setCreating(false)} />;

  const checkAgain = async (): Promise<void> => {
    await refreshSession();
    if (!sessionStore.getState().me?.utility) toast(t('auth.notLinked.stillNot'));
  };

  return (
    <AuthFrame title={t('auth.notLinked.title')}>
      <Notice tone="danger" message={t('errors.not_linked')} />
      <Text tone="slate">{t('auth.notLinked.invited', { email: me.user.email })}</Text>
      <Button variant="secondary" label={t('auth.notLinked.checkAgain')} onPress={checkAgain} />
      <Divider />
      <Text tone="slate">{t('auth.notLinked.manager')}</Text>
      <Button label={t('auth.utility.create')} onPress={() => setCreating(true)} />
      <Button compact variant="quiet" label={t('auth.notLinked.signOut')} onPress={signOut} />
      <Button
        compact
        variant="quiet"
        label={t('accounts.privacy.mine.title')}
        onPress={() => setDeleting(true)}
      />
      {deleting && <DeleteMyData onClose={() => setDeleting(false)} />}
    </AuthFrame>
  );
}
