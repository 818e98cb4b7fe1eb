import type { ConcurrentlyCommandInput } from 'concurrently';
import mobilePackage from '../../apps/mobile/package.json';
import { MOBILE_DIRECTORY } from './paths';

/** Each build of Expo Go runs one SDK, and the stores carry only one build. */
function describeExpoGo(): string {
  const sdkVersion = /\d+/.exec(mobilePackage.dependencies.expo)?.[0];
  return [
    `This app needs Expo Go for SDK ${sdkVersion}. The version in the stores may not run it.`,
    `  Android: install it from https://expo.dev/go?sdkVersion=${sdkVersion}&platform=android&device=true`,
    `  iPhone:  install it from https://sign.expo.dev (choose SDK ${sdkVersion}). Run \`npx expo login\`,`,
    '           and sign in to Expo Go with the same account.',
  ].join('\n');
}

/** Prints how to open the app on a phone, and returns the command that runs Expo. */
export function preparePhoneApp(ports: {
  apiPort: number;
  metroPort: number;
}): ConcurrentlyCommandInput {
  const customApiUrl = process.env.EXPO_PUBLIC_API_URL;
  const apiAddress = customApiUrl ?? `port ${ports.apiPort} of the host in the QR code`;
  console.log(describeExpoGo());
  console.log(`The app reaches the API at ${apiAddress}. Set EXPO_PUBLIC_API_URL to change that.`);
  return {
    name: 'expo',
    command: `expo start --port ${ports.metroPort}`,
    cwd: MOBILE_DIRECTORY,
    // The app replaces `localhost` with the host from which it loaded its bundle.
    env: { EXPO_PUBLIC_API_URL: customApiUrl ?? `http://localhost:${ports.apiPort}` },
    // Expo shows its QR code and reads keys only when it has the terminal.
    raw: true,
  };
}
