import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDraft } from '../draft/create.js';
import { localCopyOf, rebaseReplica } from '../sync/replica.js';
import { deviceWith, saving } from '../testing/drafts.js';
import { rebaseTimetable } from '../timetable/change.js';
import { createTimetable } from '../timetable/create.js';
import { applyEdit } from '../timetable/edit.js';
import { readExport, writeExport } from '../timetable/exportFile.js';
import { shareKeyOf } from '../timetable/sharing.js';
import { compareWithReceived } from './compare.js';
import { choicesLeavingOut, copyToShare, subjectsToShare } from './copy.js';
import { decodeShareLink } from './link.js';
import { findCopy, sharingOfSaved } from './source.js';
import { adding, changed, later, saveCopy, scan, timetableOf, updated } from './testing/copies.js';
import { readFixture } from './testing/weeks.js';

const lesson = (title, day, more) => ({ title, day, startMin: 540, endMin: 600, ...more });
const titlesOf = ({ events }) => events.map(({ title }) => title);
const leavingOut = (timetable, ...keys) =>
  changed(timetable, { sharing: { shareChoices: choicesLeavingOut(timetable, keys) } });

const sender = timetableOf([lesson('Maths', 1), lesson('Art', 2)]);
const newer = changed(sender, { update: [{ id: sender.events[0].id, location: 'M4' }] });
// The friend has moved Maths, so only the row's own pointer can find it.
const saved = saveCopy(scan(sender));
const copy = leavingOut(changed(saved, { update: [{ id: saved.events[0].id, day: 5 }] }), 'art');

function restoredFrom(text, timetables = []) {
  const [received] = readExport(text).timetables;
  const restored = createTimetable(received, later());
  const ids = restored.events.map(({ id }) => id);
  return { ...restored, ...sharingOfSaved(received, ids, { timetables }) };
}
const backupOf = (timetable) => writeExport([timetable], later().now, { defaultReminderMin: 10 });

const RENEWALS = {
  'deleting the timetable and Undo'() {
    const { undo } = applyEdit([copy], { discard: [copy.id] }, later());
    return applyEdit([], undo, later()).timetables[0];
  },
  '"Export all"': () => restoredFrom(backupOf(copy)),
  'leaving a group': () => localCopyOf(copy, later()),
  "another tab's edit": () => {
    const bare = { ...saved, sources: undefined };
    return rebaseTimetable(bare, copy, changed(bare, { fields: { name: 'Renamed' } }));
  },
  "another tab's news from the family": () => {
    const at = (revision, timetable) => ({
      ...timetable,
      sync: { revision, clock: 0, outbox: [] },
    });
    const bare = { ...copy, sources: undefined, shareChoices: undefined };
    return rebaseReplica(at(1, bare), at(1, copy), at(2, bare));
  },
};
for (const [how, renew] of Object.entries(RENEWALS)) {
  test(`the share key, the source and what is left out survive ${how}`, () => {
    const renewed = renew();
    assert.equal(scan(renewed).share.key, scan(copy).share.key);
    assert.deepEqual(titlesOf(scan(renewed)), ['Maths']);
    assert.equal(findCopy([renewed], scan(newer)), renewed);
    const maths = updated(renewed, scan(newer)).events.filter(({ title }) => title === 'Maths');
    assert.deepEqual(
      maths.map(({ day, location }) => [day, location]),
      [[5, 'M4']],
    );
  });
}

test('a copy, a duplicate and a backup restored beside its original each have their own key', () => {
  const duplicate = createTimetable(copy, later());
  const keys = [sender, copy, duplicate, restoredFrom(backupOf(copy), [copy])].map(shareKeyOf);
  assert.equal(new Set(keys).size, 4);
  assert.equal(findCopy([duplicate], scan(newer)), undefined);
  assert.deepEqual(titlesOf(scan(duplicate)), ['Maths']);
});

test('neither a code nor a file passes on a source, or who made the timetable', () => {
  const shared = { ...copy, familyGroupId: 'the-group' };
  const file = writeExport([copyToShare(shared)], later().now);
  for (const text of [JSON.stringify(scan(shared)), file]) {
    for (const secret of [shareKeyOf(sender), 'the-group', 'Art', '"art"', `"${copy.id}"`]) {
      assert.ok(!text.includes(secret), secret);
    }
  }
  assert.ok(!writeExport([copy], later().now).includes(shareKeyOf(sender)));
  assert.deepEqual(readExport(file).timetables[0].share, scan(shared).share);
});

test("a newer export of one's own timetable brings its notes, colours and reminders", () => {
  const onTablet = restoredFrom(backupOf(sender));
  const personal = { note: 'New', color: '#112233', reminderMode: 'off' };
  const onPhone = changed(sender, { update: [{ id: sender.events[0].id, ...personal }] });
  const [received] = readExport(writeExport([onPhone], later().now)).timetables;
  assert.equal(findCopy([onTablet], received), onTablet);
  const [maths] = updated(onTablet, received).events;
  assert.deepEqual(maths, { ...maths, ...personal });
});

test("a family member's edit or delete makes the code newer", () => {
  const clock = later().now.getTime();
  assert.ok(scan({ ...sender, sync: { clock } }).share.at > scan(sender).share.at);
});

test('a code added to a timetable that has some of it follows those lessons too', () => {
  const device = deviceWith({ name: 'Mine', events: [lesson('Maths', 1), lesson('Tennis', 6)] });
  const draft = createDraft({ source: 'qr', timetables: [scan(sender)] });
  const { change } = saving({ ...draft, target: device.active.id }, device);
  const after = updated(changed(device.active, change), scan(newer));
  assert.deepEqual(
    after.events.map(({ title, location }) => title + location),
    ['MathsM4', 'Tennis', 'Art'],
  );
});

test('two codes in one timetable are each updated by itself', () => {
  const club = scan(timetableOf([lesson('Chess', 4)]));
  const { add } = adding(...club.events);
  const sharing = sharingOfSaved(club, [add[0].id], { target: saved, timetables: [saved] });
  const both = updated(changed(saved, { add, sharing }), scan(newer), true);
  assert.deepEqual(titlesOf(both), ['Maths', 'Art', 'Chess']);
  assert.equal(findCopy([both], club), both);
  assert.deepEqual(compareWithReceived(both, club).differences, []);
});

test('what is left out stays out under a new name, and a new subject waits to be chosen', () => {
  let mine = timetableOf([
    lesson('Maths', 1, { exceptions: { '2027-01-11': { title: 'counselling' } } }),
    lesson('Counselling', 2),
  ]);
  assert.deepEqual(titlesOf(scan(changed(mine, adding(lesson('Chess', 4))))).length, 3);
  mine = leavingOut(mine, 'counselling');
  mine = changed(mine, { update: [{ id: mine.events[1].id, title: 'Counselling, Dr Lee' }] });
  mine = changed(mine, adding(lesson('Chess', 4)));
  assert.doesNotMatch(JSON.stringify(scan(mine)), /counselling|chess/i);
  assert.deepEqual(
    subjectsToShare(mine).map(({ isNew }) => isNew),
    [false, true, true],
  );
  assert.deepEqual(titlesOf(scan(leavingOut(mine, 'counselling,drlee'))), ['Maths', 'Chess']);
});

test('a code from release 0.1.1 has no key, and a printed code with one keeps it', () => {
  assert.equal(decodeShareLink(readFixture('links/school-en-35.txt')).share, undefined);
  const { share } = decodeShareLink(readFixture('links/with-key.txt'));
  assert.deepEqual(share, { key: 'oria4c', at: 1799021100, without: ['note', 'teacher'] });
});

test('a backup with a source still opens, and its copy is updated', () => {
  const restored = restoredFrom(readFixture('exports/with-source.json'));
  const code = decodeShareLink(readFixture('links/with-key.txt'));
  assert.equal(findCopy([restored], code), restored);
  const maths = updated(restored, code).events.find(({ title }) => title === 'Maths');
  assert.deepEqual([maths.day, maths.location], [5, 'M4']);
});
