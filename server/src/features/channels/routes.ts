import { getChannels, setUpQris, setUpWhatsapp, turnOffQris, turnOffWhatsapp } from '@core/api/channels';
import { Refusal } from '@core/refusal';
import type { Feature } from '../../http/api';
import { describeChannels, forgetQris, forgetWhatsapp, saveQris, saveWhatsapp } from './set-up';
import { siteOf } from './site';

export const channels: Feature = (api, services) => {
  const site = siteOf(api, services);

  /** Without it there is no link for residents, and nowhere for a provider to call. */
  function assertPublicAddress(): void {
    if (!site()) throw new Refusal('no_public_url');
  }

  api.add(getChannels, ({ scope }) => describeChannels(scope, services, site()));
  api.add(setUpWhatsapp, ({ scope, body }) => {
    assertPublicAddress();
    return saveWhatsapp(services, scope, body);
  });
  api.add(setUpQris, ({ scope, body }) => {
    assertPublicAddress();
    return saveQris(services, scope, body);
  });
  api.add(turnOffWhatsapp, ({ scope }) => scope.write(forgetWhatsapp));
  api.add(turnOffQris, ({ scope }) => scope.write(forgetQris));
};
