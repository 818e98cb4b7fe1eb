import { networkInterfaces } from 'node:os';
import type { ConcurrentlyCommandInput } from 'concurrently';
import { MOBILE_DIRECTORY } from './paths';

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

/** Prints the address at which a phone reaches `apiPort`, and returns the command that runs Expo. */
export function preparePhoneApp(ports: {
  apiPort: number;
  metroPort: number;
}): ConcurrentlyCommandInput {
  const apiUrl =
    process.env.EXPO_PUBLIC_API_URL ?? `http://${findLanAddress() ?? '127.0.0.1'}:${ports.apiPort}`;
  console.log(`The app reaches the API at ${apiUrl}. Set EXPO_PUBLIC_API_URL to change that.`);
  return {
    name: 'expo',
    command: `expo start --port ${ports.metroPort}`,
    cwd: MOBILE_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: apiUrl },
    // Expo shows its QR code and reads keys only when it has the terminal.
    raw: true,
  };
}
