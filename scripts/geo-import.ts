import { importCommand } from '@hantar/geo/import';

process.exitCode = await importCommand(process.argv.slice(2));
