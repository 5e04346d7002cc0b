import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';
import { APP, fail, ROOT, run } from './run.ts';

export const WEB_ROOT = path.join(APP, 'dist');
const UNFINISHED = path.join(APP, '.expo/web');
const FINGERPRINT_FILE = '.fingerprint';

const SOURCES = ['apps/customer/**', 'packages/core/**', 'package-lock.json'];
const NOT_SOURCES = [
  '**/node_modules/**',
  '**/*.test.{ts,tsx}',
  '**/*.tsbuildinfo',
  'apps/customer/{dist,.expo,ios,android,test}/**',
];

const ENCODINGS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Changes whenever a build would: with a source file, a dependency or a public setting. */
async function fingerprint(): Promise<string> {
  const hash = createHash('sha256');
  const files = await glob(SOURCES, { cwd: ROOT, ignore: NOT_SOURCES, dot: true });
  for (const file of files.sort()) {
    hash.update(`${file}\0`).update(readFileSync(path.join(ROOT, file)));
  }
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}

/** Brings apps/customer/dist up to date. A failed or interrupted build leaves the last one there. */
export async function exportWeb(): Promise<void> {
  const wanted = await fingerprint();
  const record = path.join(WEB_ROOT, FINGERPRINT_FILE);
  if (existsSync(record) && readFileSync(record, 'utf8') === wanted) return;

  console.log('Building the web app…');
  const args = ['build', '--outDir', UNFINISHED];
  if (!(await run('vite', args, { cwd: APP, env: { NODE_ENV: 'production' } })))
    fail('The web app did not build: see above.');
  writeFileSync(path.join(UNFINISHED, FINGERPRINT_FILE), wanted);
  rmSync(WEB_ROOT, { recursive: true, force: true });
  renameSync(UNFINISHED, WEB_ROOT);
}

/** Writes the .br and .gz twins that the server sends in place of each text file. */
async function compressAssets(): Promise<void> {
  const assets = await glob('**/*.{js,css,html,svg,json,ttf}', { cwd: WEB_ROOT, absolute: true });
  const missing = Object.entries(ENCODINGS)
    .flatMap(([ending, encode]) =>
      assets.map((asset) => ({ asset, twin: `${asset}.${ending}`, encode })),
    )
    .filter(({ twin }) => !existsSync(twin));
  if (missing.length === 0) return;

  console.log('Compressing the web app…');
  await Promise.all(
    missing.map(async ({ asset, twin, encode }) => {
      writeFileSync(`${twin}.part`, await encode(readFileSync(asset)));
      renameSync(`${twin}.part`, twin);
    }),
  );
}

export async function buildWeb(): Promise<void> {
  await exportWeb();
  await compressAssets();
}
