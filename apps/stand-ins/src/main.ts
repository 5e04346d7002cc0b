import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { StartupError } from '@hantar/server';
import { startDemo } from './demo.ts';

const webRoot = fileURLToPath(new URL('../../customer/dist', import.meta.url));

try {
  const demo = await startDemo({
    environment: process.env,
    webRoot: existsSync(webRoot) ? webRoot : undefined,
  });
  console.log(
    `\nHantar is running at ${demo.url}\nThis is a demo: no real money. Ctrl-C stops it.`,
  );

  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => {
      closing ??= demo.close().then(() => process.exit(0));
    });
  }
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
