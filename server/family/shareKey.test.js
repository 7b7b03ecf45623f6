import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createTimetable, shareKeyOf } from '#core';
import { addPerson } from '../testing/people.js';
import { startTestServer } from '../testing/startTestServer.js';

for (const [which, fields] of Object.entries({ new: {}, restored: { shareKey: 'from-backup' } })) {
  test(`a family's members have the share key that the owner's ${which} timetable had`, async (t) => {
    const running = await startTestServer(t);
    const owner = await addPerson(running, { purchaseId: 'bought' });
    const member = await addPerson(running);
    const made = createTimetable({ name: 'Mina' }, { newId: randomUUID, now: new Date() });
    const timetable = { ...made, ...fields };
    const { id, inviteCode } = await owner.call('POST /groups', { name: 'The Kims', timetable });
    await member.call('POST /groups/join', { inviteCode });
    assert.equal(
      shareKeyOf(await member.call(`GET /groups/${id}/timetable`)),
      shareKeyOf(timetable),
    );
  });
}
