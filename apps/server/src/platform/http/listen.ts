import type { FastifyInstance } from 'fastify';
import { StartupError } from '../startup-error.ts';

/** Resolves to the address. `prefix` begins the names of the settings that gave the host and port. */
export async function listenOn(
  app: FastifyInstance,
  { host, port }: { host: string; port: number },
  prefix = '',
): Promise<string> {
  try {
    return await app.listen({ host, port });
  } catch (error) {
    if (!(error instanceof Error && 'syscall' in error && 'code' in error)) throw error;
    throw new StartupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set ${prefix}PORT to another.`
        : `Cannot listen on ${host}, port ${port} (${error.code}). Check ${prefix}HOST and ${prefix}PORT.`,
    );
  }
}
