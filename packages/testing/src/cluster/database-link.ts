import { startBalancer } from './balancer.ts';

export interface DatabaseLink {
  /** The database's URL by way of this link. */
  url: string;
  /** Breaks every connection, and lets no more through until `mend`. */
  cut(): void;
  mend(): void;
  close(): Promise<void>;
}

/** A way to PostgreSQL that a test can cut, leaving the database's other users alone. */
export async function linkTo(databaseUrl: string): Promise<DatabaseLink> {
  const { port, targets, hangUp, close } = await startBalancer();
  const url = new URL(databaseUrl);
  const target = `tcp://${url.hostname}:${url.port || 5432}`;
  url.host = `127.0.0.1:${port}`;
  targets.push(target);
  return {
    url: url.href,
    cut() {
      targets.length = 0;
      hangUp();
    },
    mend: () => void (targets[0] = target),
    close,
  };
}
