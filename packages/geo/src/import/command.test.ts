import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serialize } from 'node:v8';
import { gzipSync } from 'node:zlib';
import { strToU8, zipSync } from 'fflate';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { loadGeo } from '../load.ts';
import { at } from '../testing/grid.ts';
import { osmFile } from '../testing/osm-file.ts';
import { importCommand } from './index.ts';

const WAYS = [
  { refs: [1, 2, 3, 1], tags: { highway: 'primary', junction: 'roundabout', name: 'Test Circus' } },
  { refs: [2, 1], tags: { highway: 'primary', access: 'private' } },
];
const OSM = osmFile({ nodes: { 1: at(0, 0), 2: at(400, 0), 3: at(0, 300) }, ways: WAYS });
const ABROAD = osmFile({
  nodes: { 1: { lat: 43.7, lng: 7.4 }, 2: { lat: 43.71, lng: 7.4 }, 3: { lat: 43.7, lng: 7.41 } },
  ways: WAYS,
});
const ADDRESSES = 'POSTAL,BLK_NO,ROAD_NAME,LATITUDE,LONGITUDE\n570007,7,Test Circus,1.35,103.841\n';
const PLACES = 'name,lat,lng\nQuokka Mall,1.351,103.84\n';
const GEONAMES = zipSync({
  'readme.txt': strToU8('About these files'),
  'SG.txt': strToU8(
    'SG\t570007\tTest Circus\t\t\t\t\t\t\t1.35\t103.841\t\nSG\t570009\tTest Circus\t\t\t\t\t\t\t1.35\t103.842\t6\n',
  ),
});

let home: string;
let printed: string;
const inHome = (...names: string[]) => join(home, ...names);
const run = (line: string) => importCommand(line.split(' '));

beforeEach(async () => {
  home = await mkdtemp(join(tmpdir(), 'hantar-import-'));
  vi.stubEnv('INIT_CWD', home);
  vi.stubEnv('DATA_DIR', inHome('data'));
  printed = '';
  for (const method of ['log', 'error'] as const) {
    vi.spyOn(console, method).mockImplementation((line) => void (printed += `${line}\n`));
  }
  await writeFile(inHome('map.pbf'), OSM);
});

afterEach(async () => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
  await rm(home, { recursive: true });
});

async function serveFiles() {
  const server = createServer(({ url }, response) => {
    if (url === '/map.pbf.gz') return response.end(gzipSync(OSM));
    if (url === '/latest') return response.writeHead(302, { location: '/map.pbf.gz' }).end();
    if (url === '/SG.zip') return response.end(GEONAMES);
    if (url !== '/cut') return response.writeHead(404).end();
    response.writeHead(200, { 'content-length': OSM.length });
    response.write(OSM.subarray(0, 50), () => response.destroy());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

describe('geo:import', () => {
  it('writes a pack that routes and finds addresses, and sums up what it did', async () => {
    await writeFile(inHome('addresses.csv.gz'), gzipSync(ADDRESSES));
    await writeFile(inHome('places.csv'), PLACES);
    expect(
      await run('--osm map.pbf --addresses addresses.csv.gz --places places.csv --out pack'),
    ).toBe(0);
    expect(printed).toContain('skipped 1 private or closed roads (first: way 2)');

    const geo = await loadGeo(inHome('pack'));
    expect(geo.info).toMatchObject({
      kind: 'full',
      credits: [expect.stringContaining('OpenStreetMap'), expect.stringContaining('OneMap')],
    });
    expect(geo.search('570007')[0]).toMatchObject({ lng: 103.841, approximate: false });
    expect(geo.search('quokka')[0]).toMatchObject({ line: 'Quokka Mall' });
    const { legs } = await geo.plan([at(100, 0), at(300, 0), at(100, 0)], { optimise: false });
    expect(legs.map(({ metres }) => metres)).toEqual([200, 1000]);
  });

  it('needs only a road map, and by default writes where the server looks', async () => {
    expect(await run('--osm map.pbf')).toBe(0);
    const geo = await loadGeo(inHome('data', 'map'));
    expect(geo.search('560123')[0]).toMatchObject({ approximate: true });
  });

  it('replaces a pack with one of another id, and leaves its neighbours alone', async () => {
    await run('--osm map.pbf --out pack');
    const before = (await loadGeo(inHome('pack'))).info.id;
    await writeFile(inHome('pack', 'notes.txt'), 'Mine');
    expect(await run('--osm map.pbf --out pack --credit Surveyor')).toBe(0);
    const { id, credits } = (await loadGeo(inHome('pack'))).info;
    expect(id).not.toBe(before);
    expect(credits).toContain('Surveyor');
    expect(await readdir(inHome('pack'))).toEqual(['hantar.pack', 'notes.txt']);
  });

  it.each([
    ['country_code,zipcode,place,latitude,longitude', [expect.stringContaining('GeoNames')]],
    ['country,postal,road,lat,lng', []],
  ])('credits only the publisher whose columns are %s', async (header, credits) => {
    await writeFile(inHome('list.csv'), `${header}\nSG,570007,Test Circus,1.35,103.841\n`);
    await run('--osm map.pbf --addresses list.csv --out pack');
    expect((await loadGeo(inHome('pack'))).info.credits.slice(1)).toEqual(credits);
  });

  it('downloads a URL', async () => {
    expect(await run(`--osm ${await serveFiles()}/map.pbf.gz --out pack`)).toBe(0);
    expect((await loadGeo(inHome('pack'))).info.kind).toBe('full');
  });

  it('with no arguments, fetches the open data as it is published', async () => {
    const origin = await serveFiles();
    expect(
      await importCommand([], { osm: `${origin}/latest`, addresses: `${origin}/SG.zip` }),
    ).toBe(0);
    expect(printed).toMatch(/Downloading \S+latest…\n +0.0 of 0.0 MB/);

    const geo = await loadGeo(inHome('data', 'map'));
    expect(geo.info.credits).toContain('GeoNames, CC BY 4.0');
    expect(geo.search('570007')[0]).toMatchObject({ lng: 103.841, approximate: false });
    expect(geo.search('570009')[0]).toMatchObject({ lng: 103.842, approximate: false });
  });

  it('says what to do when there is no network', async () => {
    const closed = createServer().listen(0, '127.0.0.1');
    await once(closed, 'listening');
    const osm = `http://127.0.0.1:${(closed.address() as AddressInfo).port}/latest`;
    await once(closed.close(), 'close');
    expect(await importCommand([], { osm, addresses: osm })).toBe(1);
    expect(printed).toMatch(/cannot be reached .*ECONNREFUSED.* Check the network/);
    expect(await readdir(home)).toEqual(['map.pbf']);
  });

  it('names a failed download, without its key', async () => {
    const origin = await serveFiles();
    expect(await run(`--osm ${origin}/gone?key=secret`)).toBe(1);
    expect(printed).toContain(`Cannot read ${origin}/gone: the server answered 404`);
    expect(await run(`--osm ${origin}/cut`)).toBe(1);
    expect(printed).toContain(`Cannot read ${origin}/cut: the download was cut off`);
  });

  it.each([
    ['--osm bad', OSM.subarray(0, -9), 'ends partway through a block'],
    ['--osm bad', Buffer.from(OSM).fill(7, OSM.length - 30), 'truncated or damaged'],
    ['--osm bad', gzipSync(OSM).subarray(0, -9), 'truncated or damaged gzip file'],
    ['--osm bad', '<html>Sign in</html>', 'not an OpenStreetMap PBF file'],
    ['--osm bad', '', 'is empty'],
    ['--osm bad', ABROAD, 'no drivable roads in Singapore'],
    ['--osm map.pbf --addresses bad', GEONAMES.subarray(0, -30), 'not a whole zip'],
    ['--osm missing', '', 'no such file'],
    ['--osm map.pbf --addresses bad', PLACES, 'no column titled "road"'],
    ['--osm map.pbf --places bad', `${PLACES}Half a ro`, 'is truncated'],
  ])('keeps the old pack when a file is bad: %#', async (line, content, cause) => {
    await run('--osm map.pbf');
    const pack = inHome('data', 'map', 'hantar.pack');
    const before = await readFile(pack);
    await writeFile(inHome('bad'), content);
    expect(await run(line)).toBe(1);
    expect(printed).toContain(cause);
    expect(before.equals(await readFile(pack))).toBe(true);
  });

  it('takes another country whole, with a warning, into a folder named for it', async () => {
    await writeFile(inHome('abroad.pbf'), ABROAD);
    expect(await run('--osm abroad.pbf --out pack')).toBe(0);
    expect(printed).toContain('no road is in Singapore');
  });

  it('refuses to write among files that are not a pack', async () => {
    expect(await run('--osm map.pbf --out .')).toBe(1);
    expect(printed).toContain('holds other files');
    expect(await readdir(home)).toEqual(['map.pbf']);
  });

  it.each(['--osm', '--osm map.pbf --roads x'])('shows its usage for %s', async (line) => {
    expect(await run(line)).toBe(2);
    expect(printed).toContain('Usage:');
  });
});

describe('loading a pack', () => {
  it('says when the folder has none', async () => {
    await expect(loadGeo(home)).rejects.toThrow('holds no map pack');
  });

  it('says when it is damaged', async () => {
    await run('--osm map.pbf --out pack');
    await truncate(inHome('pack', 'hantar.pack'), 500);
    await expect(loadGeo(inHome('pack'))).rejects.toThrow('is damaged');
  });

  it('opens one in format 1, as releases before 0.3.0 wrote it', async () => {
    const geo = await loadGeo(join(import.meta.dirname, '../testing/format-1'));
    expect(geo.search('570007')[0]).toMatchObject({ lng: 103.841, approximate: false });
    const { legs } = await geo.plan([at(100, 0), at(300, 0), at(100, 0)], { optimise: false });
    expect(legs.map(({ metres }) => metres)).toEqual([200, 1000]);
  });

  it('says when another release wrote it', async () => {
    await mkdir(inHome('pack'));
    await writeFile(inHome('pack', 'hantar.pack'), gzipSync(serialize({ version: 0 })));
    await expect(loadGeo(inHome('pack'))).rejects.toThrow('has format 0');
  });
});
