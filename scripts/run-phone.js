// Builds and installs the app with the SDK on this machine: run-phone.js <android|ios> [options]
import { runExpo } from './expo.js';

const [platform, ...options] = process.argv.slice(2);

// Only a debug build may do without an address: it then looks for a server on this computer.
if (!options.some((option) => /release/i.test(option))) {
  process.env.EXPO_PUBLIC_SERVER_URL ??= 'http://localhost:3000';
}

// `expo run` would keep an old native project, with the server address that it was made for.
runExpo('prebuild', '--platform', platform, '--no-install');
runExpo(`run:${platform}`, ...options);
