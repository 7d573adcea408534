import type { FastifyRequest } from 'fastify';
import type { Feature } from '../../http/api';
import type { Settings } from '../../settings';

/** The site that passkeys are bound to, and the origins that may use them: the web app and the Android app. */
export function relyingPartyOf(
  { PUBLIC_URL, ANDROID_CERT_SHA256 }: Settings,
  request: FastifyRequest,
): { id: string; origins: string[] } {
  const site = new URL(PUBLIC_URL ?? `${request.protocol}://localhost:${request.socket.localPort ?? 80}`);
  const apps = ANDROID_CERT_SHA256.map((fingerprint) => {
    const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url');
    return `android:apk-key-hash:${hash}`;
  });
  // An iPhone app reports the site's own address, without a port.
  return { id: site.hostname, origins: [site.origin, `https://${site.hostname}`, ...apps] };
}

/** The two files by which Android and iOS learn that the phone app may use this site's passkeys. */
export const associationFiles: Feature = ({ fastify }, { settings }) => {
  const { ANDROID_PACKAGE, ANDROID_CERT_SHA256, IOS_APP_ID } = settings;
  const options = { config: { access: 'public' }, schema: { hide: true } } as const;
  const androidApp = {
    relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
    target: {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256,
    },
  };
  fastify.get('/.well-known/assetlinks.json', options, () =>
    ANDROID_CERT_SHA256.length > 0 ? [androidApp] : [],
  );
  fastify.get('/.well-known/apple-app-site-association', options, () => ({
    webcredentials: { apps: IOS_APP_ID ? [IOS_APP_ID] : [] },
  }));
};
