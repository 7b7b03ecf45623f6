// Bundles the JavaScript for both phones, which catches imports that only a browser accepts.
import { join } from 'node:path';
import { runExpo } from './expo.js';
import { ROOT } from './freshness.js';

// Hermes's compiler is not published for Linux on Arm.
const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const platforms = ['--platform', 'ios', '--platform', 'android'];

runExpo('export', ...platforms, ...flags, '--output-dir', join(ROOT, 'dist/phones'));
