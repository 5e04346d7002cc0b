import { findPostgres, startPostgres } from './lib/postgres.ts';
import { fail } from './lib/run.ts';
import { exitOnSignals } from './lib/signals.ts';
import { conclude, runVitest } from './lib/test-runners.ts';

if (!findPostgres()) fail('Install PostgreSQL 15 or later, and put its initdb on PATH.');
exitOnSignals();

const cluster = await startPostgres({ fsync: 'off', full_page_writes: 'off' });
process.env.TEST_DATABASE_URL = cluster.url;
conclude([await runVitest('server')]);
