// The demo, restarted on each change, beside Expo's development server. Arguments go to Expo.
import { networkInterfaces } from 'node:os';
import { APP, run } from './lib/run.ts';

const { HOST = '127.0.0.1', PORT = '4000' } = process.env;

/** The address at which a browser or a phone can reach a server that listens on HOST. */
function reachableAddress(): string {
  if (HOST !== '0.0.0.0') return HOST;
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((each) => each?.family === 'IPv4' && !each.internal)?.address ?? '127.0.0.1'
  );
}

const address = reachableAddress();
const isLoopback = ['127.0.0.1', 'localhost'].includes(address);

const programs = [
  // Expo alone reads the keyboard.
  run('tsx', ['watch', '--clear-screen=false', 'apps/stand-ins/src/main.ts'], { stdin: 'ignore' }),
  run('expo', ['start', isLoopback ? '--localhost' : '--lan', ...process.argv.slice(2)], {
    cwd: APP,
    env: {
      EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? `http://${address}:${PORT}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
      // Without a terminal nobody can open the debugger, so Expo need not download it.
      EXPO_UNSTABLE_HEADLESS: String(!process.stdout.isTTY),
    },
  }),
];

// Ctrl-C reaches both programs, and a second signal from us would cut the server's shutdown short.
let interrupted = false;
process.once('SIGINT', () => (interrupted = true));

const succeeded = await Promise.race(programs);
if (interrupted) await Promise.all(programs);
// Exiting ends whichever is still running.
process.exit(succeeded || interrupted ? 0 : 1);
