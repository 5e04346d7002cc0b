// Packs the repository, installs the tarball in an empty folder, and uses the command from there.
import { mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api, sandboxApi } from '@hantar/core';
import { TEST_CARDS } from '@hantar/core/test-payer';
import { at, osmFile } from '@hantar/geo/testing';
import { createClient } from '@hantar/server';
import {
  startCluster,
  startServerCommand,
  STOPS,
  TEST_PASSWORD,
  TestCustomer,
} from '@hantar/testing';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { dependencies, version } from '../package.json';
import { startPostgres } from '../scripts/lib/postgres.ts';

const home = await mkdtemp(join(tmpdir(), 'hantar-package-'));
const command = join(home, 'node_modules/.bin/hantar');
const installed = join(home, 'node_modules/hantar');
const env = { PATH: process.env.PATH, PORT: '0', STAND_INS: 'manual' };

const CORNERS = { 1: at(0, 0), 2: at(400, 0), 3: at(0, 300) };

const hantar = (args: string[]) =>
  execa(command, args, {
    cwd: home,
    env,
    extendEnv: false,
    reject: false,
  });

async function start(args: string[] = []) {
  const server = await startServerCommand([command, ...args], { cwd: home, env });
  const stop = () => (server.stop(), server.ended.then(() => undefined));
  onTestFinished(stop);
  return { server, url: server.url, call: createClient(server.url), stop };
}

beforeAll(async () => {
  const { stdout: tarball } = await execa('npm', ['pack', '--silent', '--pack-destination', home]);
  await execa('npm', ['install', '--prefix', home, '--prefer-offline', join(home, tarball)]);
  const ways = [{ refs: [1, 2, 3, 1], tags: { highway: 'primary', name: 'Test Circus' } }];
  await writeFile(join(home, 'map.pbf'), osmFile({ nodes: CORNERS, ways }));
}, 600_000);

afterAll(() => rm(home, { recursive: true }));

test('the package asks for its libraries at the versions that the server is tested with', async () => {
  const server = JSON.parse(await readFile('apps/server/package.json', 'utf8'));
  expect(server.dependencies).toMatchObject(dependencies);
});

test('the command gives its version and its usage, and refuses what it does not know', async () => {
  expect(await hantar(['--version'])).toMatchObject({ exitCode: 0, stdout: version });
  expect((await hantar(['--help'])).stdout).toContain('geo:import');
  expect((await hantar(['geo:import', '--help'])).stdout).toContain('--osm FILE');
  expect(await hantar(['strat'])).toMatchObject({
    exitCode: 2,
    stderr: expect.stringContaining('no command or option named strat'),
  });
});

test('the demo serves the app, takes a booking, and keeps it across a map import', async () => {
  const filesBefore = await readdir(installed, { recursive: true });
  const first = await start();

  const page = await fetch(`${first.url}/orders`, { headers: { accept: 'text/html' } });
  expect(page.headers.get('cache-control')).toBe('no-cache');
  const script = /<script [^>]*src="([^"]+)"/.exec(await page.text())![1];
  const { status, headers } = await fetch(first.url + script, {
    headers: { 'accept-encoding': 'br, gzip' },
  });
  expect({ status, ...Object.fromEntries(headers) }).toMatchObject({
    status: 200,
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  const description = await fetch(`${first.url}/openapi.json`);
  expect(description.headers.get('cache-control')).toBe('no-store');
  expect(await description.json()).toHaveProperty(['paths', '/orders']);

  const body = { name: 'Aisha', email: 'aisha@example.com', password: TEST_PASSWORD };
  const session = await first.call(api.auth.signUp, { body });
  const order = await new TestCustomer(first.url, session).bookPaid();
  expect(order).toMatchObject({ status: 'searching', payment: { status: 'succeeded' } });
  await first.stop();

  await writeFile(join(home, 'places.csv'), 'name,lat,lng\nQuokka Mall,1.351,103.84\n');
  const imported = await hantar(['geo:import', '--osm', 'map.pbf', '--places', 'places.csv']);
  expect(imported).toMatchObject({ exitCode: 0, stderr: '' });

  const second = await start();
  const { items } = await second.call(api.places.search, { query: { q: 'quokka' } });
  expect(items[0].line).toContain('Quokka Mall');
  expect(await new TestCustomer(second.url, session).order(order.id)).toMatchObject({
    payment: order.payment,
  });

  expect(await readdir(join(home, 'data'))).toEqual(expect.arrayContaining(['database', 'map']));
  expect(await readdir(installed, { recursive: true })).toEqual(filesBefore);
});

async function edit(name: string, change: (text: string) => string) {
  await writeFile(join(home, name), change(await readFile(join(home, name), 'utf8')));
}

/** Takes out of the installed package, for one test, every file that holds stand-in code. */
async function setStandInsAside() {
  const files = (await readdir(join(installed, 'dist'))).map((name) =>
    join(installed, 'dist', name),
  );
  const texts = await Promise.all(files.map((file) => readFile(file, 'utf8')));
  const standIns = files.filter((_, index) => texts[index].includes('// apps/stand-ins/'));
  expect(standIns).not.toEqual([]);
  for (const file of standIns) {
    await rename(file, `${file}.aside`);
    onTestFinished(() => rename(`${file}.aside`, file));
  }
}

/** Runs the page's own commands, and fills in what the outside parties have `given`. */
async function followGoingLivePage(given: Record<string, string>) {
  const page = await readFile(join(installed, 'docs/running/going-live.md'), 'utf8');
  const [init, importMap, check, run] = [...page.matchAll(/^npx hantar (.+)$/gm)].map(([, words]) =>
    words.split(' '),
  );

  expect(await hantar(init)).toMatchObject({ exitCode: 0 });
  onTestFinished(() => rm(join(home, 'hantar.env')));
  const unset = expect.stringMatching(/DATABASE_URL, PUBLIC_URL, TRUSTED_PROXIES, GEO_PACK/);
  expect(await hantar(check)).toMatchObject({ exitCode: 1, stdout: unset });
  expect(await hantar(run)).toMatchObject({ exitCode: 1, stderr: unset });

  const supplied = /^(?!SECRET|RATE_CARD|OPERATOR_FILE|NODE_ENV)(\w+)=.*/gm;
  const fillIn = (line: string, name: string) => (given[name] ? `${name}=${given[name]}` : line);
  await edit(
    'hantar.env',
    (text) => `${text.replace(supplied, fillIn)}SMTP_CA="${given.SMTP_CA}"\n`,
  );
  await edit('rate-card.json', (text) => text.replace('""', '"launch"'));
  await edit('operator.yaml', (text) =>
    text
      .replace('legalName:', '$& Tan Couriers')
      .replace('email:', '$& care@tan.example')
      .replaceAll(': |\n', '$&  Our own words.\n'),
  );

  expect(await hantar([...importMap, '--osm', 'map.pbf'])).toMatchObject({ exitCode: 0 });
  expect(await hantar([...check, '--conformance', '--sms-to', '8123 4567'])).toMatchObject({
    stdout: expect.stringContaining('All is ready.'),
    exitCode: 0,
  });
  return (await start(run)).server;
}

test('the going-live page leads to a paid order, delivered in production', async () => {
  await rm(join(home, 'data'), { recursive: true, force: true });
  await setStandInsAside();
  const postgres = await startPostgres({ fsync: 'off' });
  onTestFinished(postgres.close);
  const cluster = await startCluster({
    postgresUrl: postgres.url,
    servers: 1,
    launch: followGoingLivePage,
  });
  onTestFinished(cluster.close);

  const textAt = async (path: string) => (await fetch(cluster.url + path)).text();
  expect(await textAt('/')).toContain('<title>Hantar</title>');
  expect(await textAt('/privacy')).toMatch(/Our own words.*Tan Couriers/s);
  expect((await fetch(`${cluster.url}/sandbox/processor`)).status).toBe(404);

  const customer = await cluster.signUp();
  expect(await customer.call(api.meta.get)).toMatchObject({
    mode: 'production',
    rateCard: { version: 'launch' },
  });
  const { items: rewards } = await customer.call(api.rewards.list);
  expect(new Set(rewards.map(({ kind }) => kind))).toEqual(new Set(['discount']));

  const stops = [
    { ...STOPS.orchard, ...CORNERS[1] },
    { ...STOPS.toaPayoh, ...CORNERS[2] },
  ];
  const afterConformance = await cluster.sandbox(sandboxApi.books);
  const { id, totalCents } = await customer.book({ stops });
  const { sheet } = await customer.call(api.payments.create, {
    body: { orderId: id, method: 'card' },
  });
  const body = new URLSearchParams({ number: TEST_CARDS.succeeds });
  const back = await fetch(sheet.pageUrl, { method: 'POST', body });
  expect([back.status, back.url]).toEqual([200, `${cluster.url}/payment-return`]);
  await expect.poll(() => customer.order(id)).toMatchObject({ status: 'searching' });

  await cluster.sandbox(sandboxApi.driveOrder, { params: { id }, body: { status: 'completed' } });
  expect(await customer.order(id)).toMatchObject({ status: 'completed' });
  expect(await cluster.sandbox(sandboxApi.books)).toEqual({
    ...afterConformance,
    chargedCents: afterConformance.chargedCents + totalCents,
  });
});
