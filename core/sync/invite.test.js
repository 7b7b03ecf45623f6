import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED, anyTimetable } from '../testing/arbitraries.js';
import { decodeInviteLink, encodeInviteLink } from './invite.js';

const inviteCode = 'Ab3_-Ab3_-Ab3_-Ab3_-Zz';

test('an invite comes back whole from the middle of a message', () => {
  const bases = fc.constantFrom('https://timetable.example/', 'weeklytimetable://');
  fc.assert(
    fc.property(anyTimetable, bases, ({ name }, baseUrl) => {
      const link = encodeInviteLink({ inviteCode, name }, { baseUrl });
      assert.ok(link.startsWith(`${baseUrl}join#`));
      assert.deepEqual(decodeInviteLink(`Join us (${link}).`), { inviteCode, name });
    }),
    SEEDED,
  );
});

test('a code with a cut-off name or no link still joins, and other text is refused', () => {
  for (const text of [`https://a.example/join#code=${inviteCode}&name=%E`, ` ${inviteCode}\n`]) {
    assert.deepEqual(decodeInviteLink(text), { inviteCode, name: '' });
  }
  for (const text of ['', 'https://a.example/join', 'https://a.example/join#code=short']) {
    assert.throws(() => decodeInviteLink(text), { code: 'notInviteLink' });
  }
});

test('the longest name is read whole, and nothing past it', () => {
  const name = '🎻'.repeat(40);
  const link = encodeInviteLink({ inviteCode, name }, { baseUrl: 'https://a.example' });
  assert.deepEqual(decodeInviteLink(`${link}${'%CC%81%CC%A3'.repeat(1000)}%E`), {
    inviteCode,
    name,
  });
});
