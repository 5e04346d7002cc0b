import { createHash } from 'node:crypto';
import path from 'node:path';
import { build, type Plugin, type Rolldown } from 'vite';

/** These are of no use without a network, and production never loads the demo's. */
const NOT_KEPT = /^(Demo|test-sheet|sentry)/;

/** The first load and the parts loaded on demand, with all that they import. */
function offlineFiles(bundle: Rolldown.OutputBundle): string[] {
  const files = new Set(
    Object.values(bundle)
      .filter((file) => file.type === 'chunk')
      .filter((chunk) => chunk.isEntry || (chunk.isDynamicEntry && !NOT_KEPT.test(chunk.name)))
      .map((chunk) => chunk.fileName),
  );
  for (const name of files) {
    const file = bundle[name];
    if (file?.type !== 'chunk') continue;
    for (const needed of [...file.imports, ...(file.viteMetadata?.importedCss ?? [])]) {
      files.add(needed);
    }
  }
  return [...files].sort();
}

/** Builds the service worker after the app, with the list of files that it is to keep. */
export function serviceWorker(): Plugin {
  return {
    name: 'service-worker',
    async writeBundle({ dir }, bundle) {
      const { source } = bundle['index.html'] as Rolldown.OutputAsset;
      const revision = createHash('sha256').update(source).digest('hex');
      const files = [
        ...['/index.html', '/icon.svg'].map((url) => ({ url, revision })),
        // Their names change with their contents.
        ...offlineFiles(bundle).map((name) => ({ url: `/${name}`, revision: null })),
      ];
      await build({
        configFile: false,
        publicDir: false,
        logLevel: 'warn',
        define: { RELEASE_FILES: files },
        build: {
          outDir: dir,
          emptyOutDir: false,
          rolldownOptions: {
            input: path.join(import.meta.dirname, 'index.ts'),
            output: { format: 'iife', entryFileNames: 'service-worker.js' },
          },
        },
      });
    },
  };
}
