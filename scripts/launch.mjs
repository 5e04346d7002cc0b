// launch.mjs FILE [ARGS…] installs what is missing, then runs a TypeScript file in this process.
// It is the first thing to run in a fresh clone, so it is JavaScript and needs only Node.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const LOCKFILE = 'package-lock.json';
/** npm writes this record of what it installed last, so an interrupted install has none. */
const INSTALLED = 'node_modules/.package-lock.json';
/** A script inherits the flags of the npm command that runs it, such as `npm pack --dry-run`. */
const HERE = '--no-dry-run --no-global';

/**
 * @param {string} lockfile
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
function packagesIn(lockfile) {
  return JSON.parse(readFileSync(lockfile, 'utf8')).packages;
}

/** @returns {boolean} */
function matchesLockfile() {
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn(LOCKFILE))
    .filter(([folder, { optional }]) => folder.includes('node_modules/') && !optional)
    .every(([folder, { version }]) => installed[folder] && installed[folder].version === version);
}

/**
 * @param {string} message
 * @returns {never}
 */
function fail(message) {
  console.error(message);
  process.exit(1);
}

/** @returns {void} */
function requireSupportedNode() {
  const oldest = JSON.parse(readFileSync('package.json', 'utf8')).engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    fail(`Hantar needs Node ${oldest} or later, and this is ${process.version}.`);
  }
}

/** @returns {void} */
function installMissing() {
  const isFresh = !existsSync(INSTALLED);
  if (!isFresh && matchesLockfile()) return;
  console.log(isFresh ? 'Installing dependencies (a minute or two)…' : 'Updating dependencies…');
  const command = `npm ${isFresh ? 'ci' : 'install --no-save'} --include=dev --loglevel=error ${HERE}`;
  if (spawnSync(command, { shell: true, stdio: 'inherit' }).status !== 0) {
    fail("The dependencies could not be installed. Fix npm's error above, then run this again.");
  }
}

/**
 * A signal sent to npm alone ends the shell between us and goes no further, which would leave a
 * server holding its port and its data.
 * @returns {void}
 */
function stopWithParent() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 100).unref();
}

requireSupportedNode();
stopWithParent();
installMissing();

const [file = '', ...args] = process.argv.slice(2);
process.argv = [process.execPath, path.resolve(file), ...args];
const { register } = await import('tsx/esm/api');
register();
await import(pathToFileURL(file).href);
