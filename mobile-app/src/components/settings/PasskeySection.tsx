import { listPasskeys, removePasskey } from '@core/api/passkeys';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  ConfirmDialog,
  IconButton,
  IconDisc,
  ListRow,
  Notice,
  Section,
  Text,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { errorText } from '@/lib/error-text';
import { toast } from '@/lib/toast';
import { canUsePasskeys, createPasskey } from '@/services/passkeys';
import { mutate } from '@/services/queries';

export function PasskeySection(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, error } = useApiQuery(listPasskeys, {});
  const [removing, setRemoving] = useState<string | null>(null);
  const add = (): Promise<void> => createPasskey().then(() => toast(t('accounts.passkeys.added')));
  return (
    <Section title={t('accounts.passkeys.title')}>
      <Card>
        <Text variant="small" tone="slate">
          {t('accounts.passkeys.about')}
        </Text>
        <Notice tone="warning" message={error && errorText(error)} />
        {data?.items.map(({ id, createdAt, lastUsedAt }) => (
          <View key={id} className="-mx-4 -my-2">
            <ListRow
              leading={<IconDisc as={KeyRound} />}
              title={t('accounts.passkeys.addedAt', { when: format.instant(createdAt) })}
              subtitle={
                lastUsedAt
                  ? t('accounts.passkeys.usedAt', { when: format.instant(lastUsedAt) })
                  : t('accounts.passkeys.unused')
              }
              trailing={
                <IconButton
                  icon={Trash}
                  label={t('accounts.passkeys.remove')}
                  onPress={() => setRemoving(id)}
                />
              }
            />
          </View>
        ))}
        {canUsePasskeys() ? (
          <Button compact variant="secondary" icon={Plus} label={t('accounts.passkeys.add')} onPress={add} />
        ) : (
          <Notice tone="neutral" message={t('accounts.passkeys.unavailable')} />
        )}
      </Card>
      {removing && (
        <ConfirmDialog
          danger
          title={t('accounts.passkeys.remove')}
          message={t('accounts.passkeys.removeMessage')}
          confirmLabel={t('accounts.passkeys.remove')}
          onConfirm={() => mutate(removePasskey, { params: { id: removing } })}
          onClose={() => setRemoving(null)}
        />
      )}
    </Section>
  );
}
