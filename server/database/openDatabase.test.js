import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { photoSender } from '../testing/photos.js';
import { startTestServer } from '../testing/startTestServer.js';
import { temporaryFolder } from '../testing/temporaryFolder.js';

const FIRST_RELEASE = readFileSync(
  new URL('../../fixtures/database/001-photo-quota.sql', import.meta.url),
  'utf8',
);
const INSTALL_WITH_THREE_READS = '6f1c2a9e-3b4d-4e5f-8a7b-1c2d3e4f5a6b';

function dataFolderWith(t, dump) {
  const folder = temporaryFolder(t);
  new Database(join(folder, 'timetable.sqlite')).exec(dump).close();
  return folder;
}

test("the first release's database still opens, with its counts", async (t) => {
  const { url } = await startTestServer(t, { env: { DATA_DIR: dataFolderWith(t, FIRST_RELEASE) } });
  assert.equal((await photoSender(url, INSTALL_WITH_THREE_READS)()).used, 4);
});

test('a database from a newer release is refused', async (t) => {
  const newer = `${FIRST_RELEASE} insert into kysely_migration values ('999-later', '2099-01-01');`;
  await assert.rejects(
    startTestServer(t, { env: { DATA_DIR: dataFolderWith(t, newer) } }),
    /Cannot open the database.*999-later/,
  );
});
