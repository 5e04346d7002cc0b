import { requirePostgres, startPostgres } from './lib/postgres.ts';
import { exitOnSignals } from './lib/signals.ts';
import { conclude, runVitest } from './lib/test-runners.ts';

requirePostgres();
exitOnSignals();

const cluster = await startPostgres({ fsync: 'off', full_page_writes: 'off' });
process.env.TEST_DATABASE_URL = cluster.url;
conclude([await runVitest(['server'])]);
