import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT } from './freshness.js';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

export function runExpo(...args) {
  execFileSync(process.execPath, [cli, ...args], {
    cwd: join(ROOT, 'app'),
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
