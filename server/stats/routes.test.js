import assert from 'node:assert/strict';
import { test } from 'node:test';
import { caller } from '../testing/people.js';
import { repeat } from '../testing/photos.js';
import { startTestServer } from '../testing/startTestServer.js';

test('only listed names are counted, by the day, with nothing else kept', async (t) => {
  const { url, server } = await startTestServer(t);
  const post = (body) => caller(url)('POST /stats', body);
  await repeat(3, () => post({ event: 'app_opened', id: 'someone' }));
  assert.equal((await post({ event: 'Maths with Mr Kim' })).status, 400);
  assert.equal((await post({ event: 'x'.repeat(20_000) })).status, 413);

  const [{ day, ...row }, ...more] = await server.db.selectFrom('dailyStats').selectAll().execute();
  assert.match(day, /^\d{4}-\d\d-\d\d$/);
  assert.deepEqual([row, more], [{ event: 'app_opened', count: 3 }, []]);
});
