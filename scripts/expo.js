import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT } from './freshness.js';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
export const EXPO_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function runExpo(...args) {
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: join(ROOT, 'app'),
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_SETTINGS },
  });
}
