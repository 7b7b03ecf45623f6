import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = process.env.PATH.split(delimiter)
  .flatMap((folder) => NAMES.map((name) => join(folder, name)))
  .find(existsSync);

/** Playwright's launch options for the Chromium named by `CHROMIUM_PATH`, or else found on PATH. */
export const launchOptions = (args = []) => ({
  executablePath: process.env.CHROMIUM_PATH ?? onPath,
  args: ['--disable-quic', ...args],
});

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};
