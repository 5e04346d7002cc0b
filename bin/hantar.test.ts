// Packs the repository, installs the tarball in an empty folder, and uses the command from there.
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api } from '@hantar/core';
import { at, osmFile } from '@hantar/geo/testing';
import { createClient } from '@hantar/server';
import { startCluster, startServerCommand, TEST_PASSWORD, TestCustomer } from '@hantar/testing';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { dependencies, version } from '../package.json';
import { startPostgres } from '../scripts/lib/postgres.ts';

const home = await mkdtemp(join(tmpdir(), 'hantar-package-'));
const command = join(home, 'node_modules/.bin/hantar');
const installed = join(home, 'node_modules/hantar');
const env = { PATH: process.env.PATH, PORT: '0', STAND_INS: 'manual' };

const hantar = (args: string[], settings = {}) =>
  execa(command, args, {
    cwd: home,
    env: { ...env, ...settings },
    extendEnv: false,
    reject: false,
  });

async function start(settings = {}) {
  const server = await startServerCommand([command], { cwd: home, env: { ...env, ...settings } });
  const stop = () => (server.stop(), server.ended.then(() => undefined));
  onTestFinished(stop);
  return { url: server.url, call: createClient(server.url), stop };
}

beforeAll(async () => {
  const { stdout: tarball } = await execa('npm', ['pack', '--silent', '--pack-destination', home]);
  await execa('npm', ['install', '--prefix', home, '--prefer-offline', join(home, tarball)]);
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

  const page = await fetch(`${first.url}/calculator`, { headers: { accept: 'text/html' } });
  expect(page.headers.get('cache-control')).toBe('no-cache');
  const script = /<script src="([^"]+)"/.exec(await page.text())![1];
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

  const nodes = { 1: at(0, 0), 2: at(400, 0), 3: at(0, 300) };
  const ways = [{ refs: [1, 2, 3, 1], tags: { highway: 'primary', name: 'Test Circus' } }];
  await writeFile(join(home, 'map.pbf'), osmFile({ nodes, ways }));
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

test('under NODE_ENV=production it names the missing settings, and with them takes a booking', async () => {
  expect(await hantar([], { NODE_ENV: 'production' })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('DATABASE_URL'),
  });

  const postgres = await startPostgres({ fsync: 'off' });
  onTestFinished(postgres.close);
  const cluster = await startCluster({ postgresUrl: postgres.url, servers: 0 });
  onTestFinished(cluster.close);
  const { url, call } = await start(cluster.settings);

  expect(await call(api.meta.get)).toMatchObject({ mode: 'production' });
  expect((await fetch(`${url}/sandbox/processor`)).status).toBe(404);
  expect(await (await fetch(url)).text()).toContain('<title>Hantar</title>');
  const customer = await cluster.signUp(url);
  const body = { orderId: (await customer.book()).id, method: 'card' };
  expect((await customer.call(api.payments.create, { body })).sheet).toBeTruthy();
});
