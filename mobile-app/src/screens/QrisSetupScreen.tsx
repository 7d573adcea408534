import { getChannels, turnOffQris } from '@core/api/channels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Mismatches } from '@/components/channels/Mismatches';
import { QrisFields } from '@/components/channels/QrisFields';
import { ChannelStatus, demoPhoneAt, TurnOffButton } from '@/components/channels/SetUpParts';
import { Notice, QueryView, Screen } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSession } from '@/hooks/useSession';
import { mutate } from '@/services/queries';

export function QrisSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasQris } = useSession().utility;
  const query = useApiQuery(getChannels, {});
  return (
    <Screen title={t('channels.setUp.qris.title')} parent="/settings" width="form">
      <Mismatches />
      <QueryView query={query}>
        {({ qris, providers, whatsappWebhookUrl: address }) => (
          <>
            <ChannelStatus
              intro={t('channels.setUp.qris.intro')}
              isOn={hasQris}
              demoPhoneUrl={hasQris && !qris ? demoPhoneAt(address) : null}
            />
            {providers.length > 0 ? (
              <QrisFields key={String(qris !== null)} providers={providers} qris={qris} />
            ) : (
              <Notice
                tone="warning"
                message={t(address ? 'channels.setUp.qris.noProviders' : 'channels.setUp.needsAddress')}
              />
            )}
            {hasQris && (
              <TurnOffButton
                message={t('channels.setUp.qris.turnOff')}
                onConfirm={() => mutate(turnOffQris, {})}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
