#!/usr/bin/env node
// The package's command. In a clone, `npm start` and `npm run geo:import` run this same file.
import { applySettingsFile, SETTINGS_FILE } from '@hantar/server/settings-file';
import { version } from '../package.json';

const USAGE = `Usage: hantar [COMMAND]

  start           Run the demo, or the server alone if NODE_ENV is production. The default.
  init            Write the files that production needs into this folder.
  check           Try all that production needs, and say what to mend. Add --help for its options.
  geo:import      Build a map pack, which the next start uses. Add --help for its options.
  -h, --help      Show this page.
  -v, --version   Show the version.

Settings are environment variables, or lines of ./hantar.env. docs/running/settings.md lists them.

  PORT            The port to listen on. The default is 4000.
  HOST            The address to listen on. The default is 127.0.0.1.
  DATA_DIR        Where the database and the map pack are kept. The default is ./data.
  DATABASE_URL    A PostgreSQL database, in place of the embedded one.
  GEO_PACK        The folder of a map pack, in place of DATA_DIR/map.`;

async function start(): Promise<void> {
  // Production never so much as loads the stand-ins.
  const { modeOf } = await import('@hantar/server');
  if (modeOf(process.env) === 'production') await import('@hantar/server/main');
  else await import('@hantar/stand-ins/main');
}

async function init(): Promise<void> {
  const { initFolder } = await import('@hantar/server/commands');
  console.log(initFolder(process.cwd()));
}

async function check(args: string[]): Promise<void> {
  const { checkCommand } = await import('@hantar/server/commands');
  process.exitCode = await checkCommand(args);
}

async function importMap(args: string[]): Promise<void> {
  const { importCommand } = await import('@hantar/geo/import');
  process.exitCode = await importCommand(args);
}

function refuse(reason: string): void {
  console.error(`${reason}\n\n${USAGE}`);
  process.exitCode = 2;
}

try {
  applySettingsFile(process.env);
} catch (error) {
  const reason = error instanceof Error ? error.message : String(error);
  console.error(`${SETTINGS_FILE} cannot be read as UTF-8 text.\n${reason}`);
  process.exit(1);
}

const words = process.argv.slice(2);
const [command = 'start', ...args] = words;

if (command === 'geo:import') await importMap(args);
else if (command === 'check') await check(args);
else if (words.includes('--help') || words.includes('-h')) console.log(USAGE);
else if (command === '--version' || command === '-v') console.log(version);
else if (command !== 'start' && command !== 'init')
  refuse(`There is no command or option named ${command}.`);
else if (args.length > 0) refuse(`${command} takes no arguments, and was given ${args.join(' ')}.`);
else if (command === 'init') await init();
else await start();
