import { PHONE_APP_ID, PHONE_APP_PATHS } from '@hantar/core';
import type { Subject } from '../../platform/services.ts';
import { servePaymentReturn } from './payment-return.ts';

const UNLISTED = { schema: { hide: true } };

/** What leads from the web into the app. */
export const appLinksSubject: Subject = {
  mount({ app }, { config }) {
    servePaymentReturn(app);

    // Unless this host vouches for the app, iOS and Android open its links in a browser.
    const { APPLE_TEAM_ID, ANDROID_CERT_SHA256 } = config.appLinks;

    if (APPLE_TEAM_ID) {
      const appIDs = [`${APPLE_TEAM_ID}.${PHONE_APP_ID}`];
      const components = PHONE_APP_PATHS.map((path) => ({ '/': `${path}*` }));
      app.get('/.well-known/apple-app-site-association', UNLISTED, () => ({
        applinks: { details: [{ appIDs, components }] },
      }));
    }

    if (ANDROID_CERT_SHA256) {
      const target = {
        namespace: 'android_app',
        package_name: PHONE_APP_ID,
        sha256_cert_fingerprints: ANDROID_CERT_SHA256,
      };
      app.get('/.well-known/assetlinks.json', UNLISTED, () => [
        { relation: ['delegate_permission/common.handle_all_urls'], target },
      ]);
    }
  },
};
