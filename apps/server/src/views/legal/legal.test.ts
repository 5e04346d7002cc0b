import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestDemo } from '@hantar/testing';
import { afterAll, expect, test } from 'vitest';
import { writeOperatorFiles } from '../../testing/index.ts';

const folder = await mkdtemp(join(tmpdir(), 'hantar-legal-'));
const environment = await writeOperatorFiles(folder, {
  legalName: 'Tan & Sons <Couriers> Pte. Ltd.',
  contacts: { email: 'care@tan.example', phone: '+6561234567' },
  retentionDays: { photos: 90 },
  terms: '## Claims\n\nTell us in **7 days**. <script>alert(1)</script> [Go](javascript:alert(1))',
});
const demo = await startTestDemo({ environment });
afterAll(async () => {
  await demo.close();
  await rm(folder, { recursive: true });
});

async function pageAt(path: string): Promise<string> {
  const reply = await fetch(demo.url + path, { headers: { accept: 'text/html' } });
  return (await reply.text()).replace(/>\s+</g, '><');
}

test.each(['/privacy', '/terms', '/delete-account'])(
  '%s names the operator and its contacts, with no sign-in or script',
  async (path) => {
    const page = await pageAt(path);
    expect(page).toContain('Tan &amp; Sons &lt;Couriers&gt; Pte. Ltd.<br />+6561234567');
    expect(page).toContain('mailto:care@tan.example');
    expect(page).not.toMatch(/<script|href="javascript/);
  },
);

test('the terms are the operator’s Markdown', async () => {
  expect(await pageAt('/terms')).toContain('<h2>Claims</h2><p>Tell us in <strong>7 days</strong>');
});

test('the privacy notice states the periods that are set, and what holds for the rest', async () => {
  const page = await pageAt('/privacy');
  expect(page).toContain('Delivery photos</th><td>90 days');
  expect(page).toContain('Chats</th><td>Until you delete your account');
});
