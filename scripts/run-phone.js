// Builds and installs the app with the SDK on this machine: run-phone.js <android|ios> [options]
import { runExpo } from './expo.js';

const [platform, ...options] = process.argv.slice(2);

// `expo run` would keep an old native project, with the server address that it was made for.
runExpo('prebuild', '--platform', platform, '--no-install');
runExpo(`run:${platform}`, ...options);
