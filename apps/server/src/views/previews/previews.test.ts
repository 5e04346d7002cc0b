import { fileURLToPath } from 'node:url';
import { api, MINUTE } from '@hantar/core';
import { startTestDemo, type TestDemo } from '@hantar/testing';
import { afterAll, beforeAll, expect, it } from 'vitest';

const PUBLIC_URL = 'https://hantar.example';

let demo: TestDemo;
beforeAll(async () => {
  demo = await startTestDemo({
    frozenClock: true,
    webRoot: fileURLToPath(new URL('../../../../customer/public', import.meta.url)),
    environment: { PUBLIC_URL, RATE_LIMIT_SCALE: '1' },
  });
});
afterAll(() => demo.close());

const get = (url: string) => fetch(demo.url + url.replace(PUBLIC_URL, ''));

async function open(url: string) {
  const page = await (await get(url)).text();
  const tags = page.matchAll(/property="og:(\w+)" content="([^"]*)"/g);
  return { page, preview: Object.fromEntries([...tags].map(([, ...pair]) => pair)) };
}

async function expectPicture({ image }: { image: string }, name: string) {
  expect(image).toBe(`${PUBLIC_URL}/previews/${name}.png`);
  expect((await get(image)).headers.get('content-type')).toBe('image/png');
}

it('names an inviter by first name, in the page that also starts the app', async () => {
  const { referralCode } = (await demo.signUp({ name: 'Mei Tanaka' })).user;
  const { page, preview } = await open(`/invite/${referralCode.toLowerCase()}/?fbclid=x`);
  expect(preview.title).toBe('Mei invited you: S$3 each');
  await expectPicture(preview, 'invitation');
  expect(page).toContain('<div id="root">');
  expect(page).not.toContain('Tanaka');
});

it('keeps an inviter’s name as text', async () => {
  const { referralCode } = (await demo.signUp({ name: '"><b>$&Mei' })).user;
  const { preview } = await open(`/invite/${referralCode}`);
  expect(preview.title).toBe('&quot;&gt;&lt;b&gt;$&amp;Mei invited you: S$3 each');
});

it('promises nothing for a dead code, and counts it among the guesses', async () => {
  const { referralCode } = (await demo.signUp({ name: 'Mei' })).user;
  const dead = await open('/invite/AAAAAAAA');
  expect(dead.page).not.toContain('S$3');
  for (let guess = 1; guess < 20; guess++) await open('/invite/AAAAAAAA');

  expect(await open(`/invite/${referralCode}`)).toEqual(dead);
  await expect(demo.call(api.referrals.check, { query: { referralCode } })).rejects.toMatchObject({
    code: 'rate_limited',
  });
  await demo.advance(MINUTE);
  expect((await open(`/invite/${referralCode}`)).preview.title).toMatch(/^Mei/);
});

it('says nothing of a calculation’s addresses', async () => {
  const { page, preview } = await open('/calculator?from=1.304,103.8318,238801,ION+Orchard');
  await expectPicture(preview, 'calculator');
  expect(page).not.toMatch(/Orchard|238801/);
});

it('says nothing of a recipient’s delivery, whose page invites only once it has arrived', async () => {
  const sender = await demo.signUp({ name: 'Aisha Rahman' });
  const order = await sender.bookPaid();
  const { items } = await sender.call(api.tracking.links, { params: { id: order.id } });
  const invitation = `/invite/${sender.user.referralCode}`;

  const before = await open(items[0].url);
  await expectPicture(before.preview, 'delivery');
  expect(JSON.stringify(before.preview)).not.toMatch(new RegExp(`Aisha|${order.stops[1].line}`));
  expect(before.page).not.toContain(invitation);

  await demo.drive(order.id, 'completed');
  const after = await open(items[0].url);
  expect(after.preview).toEqual(before.preview);
  expect(after.page).toContain(invitation);
});
