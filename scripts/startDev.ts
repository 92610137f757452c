// Starts the phone's and the browser's bundlers, the printer and the assistant's server.
import { concurrently } from 'concurrently';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

// Expo reads this file too, but a variable that this script has set would override it.
if (existsSync('.env')) process.loadEnvFile('.env');

const {
  PHONE_PORT = '8081',
  BROWSER_PORT = '8082',
  PRINTER_PORT = '8083',
  PORT = '8000',
  EXPO_PUBLIC_API_URL,
} = process.env;

const POLL_INTERVAL_MS = 1_000;

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Home and office routers use 192.168/16; VPNs and container bridges mostly do not.
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? 'localhost';
}

async function waitForBundler(port: string): Promise<void> {
  while (!(await fetch(`http://localhost:${port}/status`).catch(() => null))) {
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

const lanAddress = getLanAddress();
const phoneApiUrl = EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${PORT}`;

const { commands, result } = concurrently(
  [
    {
      name: 'phone',
      command: `expo start --go --port ${PHONE_PORT}`,
      env: { EXPO_PUBLIC_API_URL: phoneApiUrl },
      // Expo needs the terminal itself to draw its QR code and read its keys.
      raw: true,
    },
    {
      name: 'browser',
      command: `expo start dev --localhost --port ${BROWSER_PORT}`,
      env: {
        EXPO_PUBLIC_API_URL: EXPO_PUBLIC_API_URL ?? `http://127.0.0.1:${PORT}`,
        EXPO_PUBLIC_PRINTER_URL: `http://127.0.0.1:${PRINTER_PORT}`,
      },
    },
    { name: 'printer', command: 'tsx dev/printer/startPrinter.ts', env: { PRINTER_PORT } },
    { name: 'server', command: 'tsx scripts/runServerPython.ts -m dev', env: { PORT } },
  ],
  { prefix: 'name', prefixColors: ['auto'] }
);

// Expo takes Ctrl-C as a key press, so the other processes receive no signal from the terminal.
commands[0]?.close.subscribe(() => commands.forEach((command) => command.kill()));

// Each process has printed its own failure; the app keeps running without the server.
result.catch(() => {});

void Promise.all([PHONE_PORT, BROWSER_PORT].map(waitForBundler)).then(() => {
  console.log(`
Faena is running. Ctrl-C stops everything.
  Browser    http://localhost:${BROWSER_PORT}
  Phone      Scan the QR code, or open exp://${lanAddress}:${PHONE_PORT} in Expo Go.
             Press s to switch to a development build.
  Assistant  The phone calls ${phoneApiUrl}
`);
});
