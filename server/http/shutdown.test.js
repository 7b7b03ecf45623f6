import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { test } from 'node:test';
import { startTestServer } from '../testing/startTestServer.js';

const UPGRADE = {
  connection: 'upgrade',
  upgrade: 'websocket',
  'sec-websocket-key': Buffer.alloc(16).toString('base64'),
  'sec-websocket-version': 13,
};

test('a phone that has gone silent does not hold up the shutdown', async (t) => {
  const { url, server } = await startTestServer(t);
  const arrived = once(server.server, 'upgrade');
  const request = get(`${url}/socket.io/?EIO=4&transport=websocket`, { headers: UPGRADE });
  const [[, serverSide], [, phone]] = await Promise.all([arrived, once(request, 'upgrade')]);

  t.mock.timers.enable({ apis: ['setTimeout'] });
  const closed = server.close();
  while (server.server.listening) await new Promise(setImmediate);
  const wasCut = [serverSide.destroyed];
  t.mock.timers.tick(3000);
  wasCut.push(serverSide.destroyed);
  t.mock.timers.reset();
  phone.destroy();
  await closed;
  assert.deepEqual(wasCut, [false, true]);
});
