import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build, type Metafile, type Plugin } from 'esbuild';
import { dependencies } from '../../package.json';
import { ROOT } from './run.ts';

const OUT = path.join(ROOT, 'dist');

/** The bundled CommonJS libraries `require` Node's own modules. */
const REQUIRE = `const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);`;

/**
 * Gives each of our modules the URL that it has in a clone. The package keeps the migrations and
 * the web app in the same folders as a clone does, so the code finds them the same way in both.
 */
const keepModuleUrls: Plugin = {
  name: 'keep-module-urls',
  setup(bundler) {
    bundler.onLoad({ filter: /\.ts$/ }, ({ path: file }) => {
      const fromOut = JSON.stringify(path.relative(OUT, file).replaceAll(path.sep, '/'));
      const url = `new URL(${fromOut}, import.meta.url).href`;
      const contents = readFileSync(file, 'utf8').replaceAll('import.meta.url', url);
      return { contents, loader: 'ts' };
    });
  },
};

/** The licence of every library in the bundle, which most of them ask to be passed on. */
function licencesOf({ inputs }: Metafile): string {
  const folders = Object.keys(inputs).flatMap(
    (file) => /.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(file) ?? [],
  );
  const notices = [...new Set(folders)].sort().map((folder) => {
    const read = (file: string): string => readFileSync(path.join(ROOT, folder, file), 'utf8');
    const { name, version, license } = JSON.parse(read('package.json'));
    const files = readdirSync(path.join(ROOT, folder)).filter((file) => /^licen[cs]e/i.test(file));
    return [`== ${name} ${version} (${license})`, ...files.map(read)].join('\n\n');
  });
  return notices.join('\n\n');
}

/**
 * Bundles the command into dist, with its libraries at the lockfile's versions. Those that hold
 * native code or WebAssembly cannot be bundled, and are the root package's `dependencies`.
 */
export async function buildCommand(): Promise<void> {
  rmSync(OUT, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['bin/hantar.ts'],
    outdir: OUT,
    bundle: true,
    // The stand-ins get a file of their own, which production never opens.
    splitting: true,
    // Across files, an `import()` of a CommonJS library loses its named exports.
    alias: { '@zxcvbn-ts/language-common': '@zxcvbn-ts/language-common/dist/index.mjs' },
    platform: 'node',
    format: 'esm',
    target: 'node20',
    keepNames: true,
    external: Object.keys(dependencies),
    banner: { js: REQUIRE },
    plugins: [keepModuleUrls],
    metafile: true,
  });
  writeFileSync(path.join(OUT, 'LICENCES.txt'), licencesOf(metafile));
}
