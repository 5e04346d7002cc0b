// The app's build configuration loads this file alone, so it imports nothing.

/** The bundle identifier on iOS and the package name on Android. */
export const PHONE_APP_ID = 'sg.hantar.customer';

/** The starts of the web paths that open the installed app. Recipient pages stay in the browser. */
export const PHONE_APP_PATHS = [
  '/invite/',
  '/calculator',
  '/reset-password',
  '/confirm-email',
  '/track/',
  '/orders',
];
