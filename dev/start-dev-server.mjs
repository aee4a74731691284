import { spawn } from 'node:child_process';
import { lookup } from 'node:dns/promises';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';

const LOOKUP_TIMEOUT_MS = 2000;

// Headless mode also stops Expo CLI from downloading its debugger in the background.
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Expo Go on iOS refuses an offline server, so offline mode is used only without a network. */
async function isOnline() {
  if (process.env.EXPO_OFFLINE) return false;
  const address = lookup('api.expo.dev').catch(() => null);
  return (await Promise.race([address, delay(LOOKUP_TIMEOUT_MS, null)])) !== null;
}

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? 'localhost';
}

const { port } = parseArgs({ options: { port: { type: 'string', default: '8081' } } }).values;

console.log(`Quiet Crane
  Browser preview: http://localhost:${port}
  Phone (Expo Go): exp://${getLanAddress()}:${port}
`);

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const server = spawn(process.execPath, [expoCliPath, 'start', '--go', '--port', port], {
  cwd: import.meta.dirname,
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_METRO_LAZY: '1',
    ...((await isOnline()) ? {} : OFFLINE_ENVIRONMENT),
  },
});

process.on('SIGTERM', () => server.kill());
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
