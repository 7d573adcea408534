import { getChannels, turnOffWhatsapp } from '@core/api/channels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressCard, ChannelStatus, demoPhoneAt, TurnOffButton } from '@/components/channels/SetUpParts';
import { WhatsappFields } from '@/components/channels/WhatsappFields';
import { Notice, QueryView, Screen } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSession } from '@/hooks/useSession';
import { mutate } from '@/services/queries';

export function WhatsappSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasWhatsapp } = useSession().utility;
  const query = useApiQuery(getChannels, {});
  return (
    <Screen title={t('channels.setUp.whatsapp.title')} parent="/settings" width="form">
      <QueryView query={query}>
        {({ whatsapp, whatsappWebhookUrl: address, pausedCode }) => (
          <>
            <Notice
              tone="danger"
              message={pausedCode && t('channels.setUp.whatsapp.paused', { code: pausedCode })}
            />
            <ChannelStatus
              intro={t('channels.setUp.whatsapp.intro')}
              isOn={hasWhatsapp}
              demoPhoneUrl={hasWhatsapp && !whatsapp ? demoPhoneAt(address) : null}
            />
            {address ? (
              <>
                <WhatsappFields key={String(whatsapp !== null)} saved={whatsapp} />
                <AddressCard label={t('channels.setUp.whatsapp.webhook')} address={address} />
              </>
            ) : (
              <Notice tone="warning" message={t('channels.setUp.needsAddress')} />
            )}
            {hasWhatsapp && (
              <TurnOffButton
                message={t('channels.setUp.whatsapp.turnOff')}
                onConfirm={() => mutate(turnOffWhatsapp, {})}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
