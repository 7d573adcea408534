import { updateUtility, type Utility } from '@core/api/accounts';
import { router } from 'expo-router';
import Droplets from 'lucide-react-native/icons/droplets';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormSheet,
  IconDisc,
  ListRow,
  MoneyField,
  Notice,
  NumberField,
  RowGroup,
  Section,
  TextField,
} from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useSession } from '@/hooks/useSession';
import { mutate } from '@/services/queries';

type Terms = { name: string; dueDay: number | null; latePenalty: number | null };

function TermsSheet({ utility, onClose }: { utility: Utility; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const initial: Terms = { name: utility.name, dueDay: utility.dueDay, latePenalty: utility.latePenalty };
  const form = useForm({
    schema: updateUtility.body,
    initial,
    onSubmit: (body) => mutate(updateUtility, { body }).then(onClose),
  });
  return (
    <FormSheet title={t('accounts.settings.editTerms')} form={form} onClose={onClose}>
      <TextField label={t('auth.utility.name')} {...form.field('name')} />
      <NumberField
        label={t('auth.utility.dueDay')}
        hint={t('auth.utility.dueDayHint')}
        {...form.field('dueDay')}
      />
      <MoneyField
        label={t('auth.utility.latePenalty')}
        hint={t('auth.utility.latePenaltyHint')}
        {...form.field('latePenalty')}
      />
      <Notice message={t('accounts.settings.termsApply')} />
    </FormSheet>
  );
}

export function UtilitySection(): ReactElement {
  const { t } = useTranslation();
  const { utility } = useSession();
  const [editing, setEditing] = useState(false);
  const { dueDay, latePenalty } = utility;
  const stateOf = (isOn: boolean): string =>
    t(isOn ? 'accounts.settings.connected' : 'accounts.settings.notConnected');
  return (
    <Section title={t('accounts.settings.utility')}>
      <RowGroup>
        <ListRow
          leading={<IconDisc as={Droplets} />}
          title={utility.name}
          subtitle={t('accounts.settings.terms', { dueDay, latePenalty })}
          onPress={() => setEditing(true)}
        />
        <ListRow
          leading={<IconDisc as={MessageCircle} />}
          title="WhatsApp"
          subtitle={stateOf(utility.hasWhatsapp)}
          onPress={() => router.navigate('/settings/whatsapp')}
        />
        <ListRow
          leading={<IconDisc as={QrCode} />}
          title="QRIS"
          subtitle={stateOf(utility.hasQris)}
          onPress={() => router.navigate('/settings/qris')}
        />
        <ListRow
          leading={<IconDisc as={ShieldCheck} />}
          title={t('accounts.privacy.requests.title')}
          subtitle={t('accounts.privacy.requests.about')}
          onPress={() => router.navigate('/settings/deletion-requests')}
        />
      </RowGroup>
      {editing && <TermsSheet utility={utility} onClose={() => setEditing(false)} />}
    </Section>
  );
}
