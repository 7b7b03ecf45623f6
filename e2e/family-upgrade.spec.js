import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { caller } from '../server/testing/people.js';
import { storedTimetables } from './support/app.js';
import { PASSWORD } from './support/family.js';
import { startServer } from './support/server.js';
import { expect, test } from './support/test.js';

const fixture = (path) => readFileSync(join(import.meta.dirname, '../fixtures', path), 'utf8');

test('0.1.1’s database and a device with an unsent edit carry on together', async ({ page }) => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'weekly-timetable-'));
  new Database(join(DATA_DIR, 'timetable.sqlite')).exec(fixture('database/002-family.sql')).close();
  const { url, close } = await startServer({ DATA_DIR });
  const { token } = await caller(url)('POST /auth/signin', { username: 'mum', password: PASSWORD });
  const records = Object.entries(JSON.parse(fixture('device/v1.json')));
  const [, { data: shared }] = records.find(([, { data }]) => data.sync);
  await page.addInitScript(
    (entries) => entries.forEach(([key, text]) => localStorage.setItem(key, text)),
    [
      ...records.map(([key, record]) => [key, JSON.stringify(record)]),
      ['weekly-timetable-token', token],
    ],
  );
  await page.goto(url);

  const served = () => caller(url, token)(`GET /groups/${shared.familyGroupId}/timetable`);
  await expect.poll(served).toMatchObject({ events: [{ title: '수학', location: 'Hall' }] });
  await expect
    .poll(async () => (await storedTimetables(page)).find(({ id }) => id === shared.id))
    .toMatchObject({ events: [{ location: 'Hall' }], sync: { outbox: [], revision: 3 } });
  await close();
  rmSync(DATA_DIR, { recursive: true });
});
