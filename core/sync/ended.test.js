import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endedAgain, rememberEnded, rememberLeaving } from './ended.js';

const [MUM, GRAN, EX, STRANGER] = ['mum', 'gran', 'ex', 'stranger'].map((uid) => ({
  uid,
  joinedAt: 'monday',
}));
const groupOf = (inviteCode, members, timetableIds = ['mina']) => ({
  id: 'kims',
  ownerUid: 'mum',
  inviteCode,
  members,
  timetables: timetableIds.map((id) => ({ id })),
});
const BACKUP = groupOf('old', [MUM, GRAN, EX], ['mina', 'jun']);
const NOW = groupOf('new', [MUM, GRAN]);
const ENDED = rememberEnded([], BACKUP, NOW);
const NOTHING = { leaves: false, renewsInvite: false, members: [], timetables: [] };

test('after a restore the owner ends again what had ended, and whoever used the old invite', () => {
  const restored = { ...BACKUP, members: [...BACKUP.members, STRANGER] };
  assert.deepEqual(endedAgain(ENDED, NOW, restored, 'mum'), {
    leaves: false,
    renewsInvite: true,
    members: [EX, STRANGER],
    timetables: [{ id: 'jun' }],
  });
  assert.deepEqual(endedAgain(ENDED, NOW, restored, 'gran'), NOTHING);
});

test('someone who is invited back stays, as does a newcomer', () => {
  const later = groupOf('new', [MUM, GRAN, { ...EX, joinedAt: 'friday' }, STRANGER]);
  assert.deepEqual(endedAgain(ENDED, NOW, later, 'mum'), NOTHING);
});

test('someone who left leaves again', () => {
  assert.equal(endedAgain(rememberLeaving([], BACKUP, 'ex'), null, BACKUP, 'ex').leaves, true);
});
