import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Badge, Button, Card, ConfirmDialog, Notice, Text, TextField } from '@/components/ui';
import type { TextFieldProps } from '@/components/ui/TextField';
import { toast } from '@/lib/toast';

/** For ids and keys, which a keyboard must not correct or remember. */
export function CodeField(props: TextFieldProps): ReactElement {
  return (
    <TextField autoCapitalize="none" autoCorrect={false} autoComplete="off" spellCheck={false} {...props} />
  );
}

/** The server never gives a secret back, so the field starts empty even when one is saved. */
export function SecretField({
  isSaved,
  hint,
  ...props
}: TextFieldProps & { isSaved: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <CodeField
      secureTextEntry={!props.multiline}
      autoComplete="new-password"
      hint={isSaved ? t('channels.setUp.kept') : hint}
      {...props}
    />
  );
}

type ChannelStatusProps = {
  intro: string;
  isOn: boolean;
  /** Set while the channel is on with no credentials, which happens only in the demo. */
  demoPhoneUrl: string | null;
};

export function ChannelStatus({ intro, isOn, demoPhoneUrl }: ChannelStatusProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Badge tone={isOn ? 'good' : 'neutral'} label={t(isOn ? 'channels.setUp.on' : 'channels.setUp.off')} />
      <Text tone="slate">{intro}</Text>
      {demoPhoneUrl && (
        <Notice message={t('channels.setUp.demo')}>
          <Button
            compact
            label={t('channels.setUp.demoPhone')}
            onPress={() => Linking.openURL(demoPhoneUrl)}
          />
        </Notice>
      )}
    </Card>
  );
}

export function demoPhoneAt(anyServerUrl: string | null): string | null {
  return anyServerUrl && new URL('/demo/phone', anyServerUrl).href;
}

export function AddressCard({ label, address }: { label: string; address: string }): ReactElement {
  const { t } = useTranslation();
  const copy = async (): Promise<void> => {
    await setStringAsync(address);
    toast(t('common.copied'));
  };
  return (
    <Card>
      <Text variant="label">{label}</Text>
      <Text selectable variant="small" tone="slate">
        {address}
      </Text>
      <Button compact variant="secondary" icon={Copy} label={t('channels.setUp.copy')} onPress={copy} />
    </Card>
  );
}

export function TurnOffButton({
  message,
  onConfirm,
}: {
  message: string;
  onConfirm: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const label = t('channels.setUp.turnOff');
  return (
    <>
      <Button variant="caution" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          danger
          title={label}
          message={message}
          confirmLabel={label}
          onConfirm={onConfirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
