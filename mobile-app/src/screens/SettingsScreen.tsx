import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '@/components/settings/AccountSection';
import { LeavingSection } from '@/components/settings/LeavingSection';
import { PasskeySection } from '@/components/settings/PasskeySection';
import { UtilitySection } from '@/components/settings/UtilitySection';
import { Pills, Screen, Section } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { LANGUAGES, setLanguage, useLanguage } from '@/i18n/language';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isManager } = useSession();
  const language = useLanguage();
  return (
    <Screen section="settings" width="form" title={t('common.sections.settings')}>
      <AccountSection />
      {isManager && <UtilitySection />}
      <Section title={t('common.language')}>
        <Pills
          label={t('common.language')}
          options={LANGUAGES}
          value={language}
          onChange={(next) => void setLanguage(next)}
        />
      </Section>
      <PasskeySection />
      <LeavingSection />
    </Screen>
  );
}
