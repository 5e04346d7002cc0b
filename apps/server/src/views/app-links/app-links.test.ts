import { startTestDemo } from '@hantar/testing';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../../platform/config.ts';

test('the server vouches for the phone apps that its settings name', async () => {
  const fingerprint = Array(32).fill('ab').join(':');
  const environment = { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_SHA256: fingerprint };
  const demo = await startTestDemo({ environment });
  onTestFinished(() => demo.close());
  const read = async (name) => (await fetch(`${demo.url}/.well-known/${name}`)).json();

  const [apple] = (await read('apple-app-site-association')).applinks.details;
  expect(apple.appIDs).toEqual(['ABCDE12345.sg.hantar.customer']);
  expect(apple.components).toContainEqual({ '/': '/invite/*' });
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { sha256_cert_fingerprints: [fingerprint.toUpperCase()] } },
  ]);
  expect(() => readConfig({ ANDROID_CERT_SHA256: 'ab:cd' })).toThrow('32 hexadecimal pairs');
});
