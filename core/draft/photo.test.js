import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  NEW_INSTALL,
  deviceWith,
  corrected,
  entriesOf,
  photoDraft,
  read,
  saving,
} from '../testing/drafts.js';
import { toClockText } from '../timetable/week.js';
import { BELL_PATTERNS, bellTimes, fitsInDay } from './bells.js';
import { findDoubles } from './doubles.js';
import { doubtedSubjects, nextProblem, previewDraft } from './preview.js';

const times = ({ rows }) => rows.map((r) => `${toClockText(r.startMin)}-${toClockText(r.endMin)}`);
const inPeriod = (day, first, last = first) =>
  read('국어', day, null, null, { period: [first, last] });

test('errors block Save until fixed or unchecked, doubts only ask, and lunch starts unchecked', () => {
  const draft = photoDraft([
    read('Maths', 1, '09:00', '10:00'),
    read('Art', 1, '10:00', '11:00', { doubts: ['title'] }),
    read('Music', 2, null, null, { error: 'unreadableTime', period: [1, 1] }),
    read('x'.repeat(61), 3, '09:00', '10:00', { error: 'unreadableDay' }),
    read('Lunch', 1, '12:00', '13:00'),
  ]);
  const preview = previewDraft(draft, NEW_INSTALL);
  assert.deepEqual(preview.counts, { ready: 1, check: 1, fix: 2, waiting: 0, skipped: 1 });
  assert.deepEqual(entriesOf(draft)[3].errors, ['title.tooLong', 'day.required']);
  assert.equal(nextProblem(preview).row.title, 'Music');
  assert.throws(() => saving(draft, NEW_INSTALL), { code: 'errors' });

  const fixed = corrected(
    draft,
    { type: 'correct', id: 'row-2', fields: { startMin: 540, endMin: 600 } },
    { type: 'check', ids: ['row-3'], checked: false },
  );
  const { added, skipped } = saving(fixed, NEW_INSTALL);
  assert.deepEqual({ added, skipped }, { added: 3, skipped: 2 });
});

test('bell times fill in periods, and changing them leaves a hand-set time alone', () => {
  const draft = corrected(
    photoDraft([inPeriod(1, 0), inPeriod(1, 1), inPeriod(1, 3, 4), inPeriod(1, 5)]),
    { type: 'setBells', bells: BELL_PATTERNS.koMiddle },
  );
  assert.deepEqual(times(draft), ['08:05-08:50', '09:00-09:45', '10:50-12:30', '13:30-14:15']);

  const changed = corrected(
    draft,
    { type: 'correct', id: 'row-1', fields: { endMin: 570 } },
    { type: 'setBells', bells: { ...BELL_PATTERNS.koMiddle, adjusted: { 3: { startMin: 660 } } } },
  );
  assert.deepEqual(times(changed), ['08:05-08:50', '09:00-09:30', '11:00-12:40', '13:40-14:25']);
});

test('every offered pattern is a day of periods in order', () => {
  for (const pattern of Object.values(BELL_PATTERNS)) {
    const periods = bellTimes(pattern, 7);
    assert.ok(periods.every(fitsInDay));
    assert.ok(periods.slice(1).every(({ startMin }, at) => startMin >= periods[at].endMin));
  }
});

test('one length ends every lesson that has only a start', () => {
  const draft = photoDraft([
    read('A', 1, '09:00', null, { period: [1, 2] }),
    read('B', 2, '10:00', null, { period: [2, 2] }),
    read('C', 3, '10:00', '10:20'),
  ]);
  const ended = corrected(draft, { type: 'setLength', minutes: 50 });
  assert.deepEqual(times(ended), ['09:00-10:50', '10:00-10:50', '10:00-10:20']);
});

test('an afternoon read as night is doubted and moved, but a morning is not', () => {
  const draft = photoDraft([
    read('A', 1, '09:00', '10:00'),
    read('B', 1, '12:10', '01:00'),
    read('C', 1, '01:30', '02:20'),
    read('D', 1, '22:00', '00:00'),
  ]);
  const night = entriesOf(draft).map(({ doubts }) => doubts.includes('night'));
  assert.deepEqual(night, [false, true, true, false]);
  const moved = corrected(draft, { type: 'toAfternoon', ids: draft.rows.map(({ id }) => id) });
  assert.deepEqual(times(moved), ['09:00-10:00', '12:10-13:00', '13:30-14:20', '22:00-24:00']);
});

test('a correction can reach its whole subject and period, and the subjects become one series', () => {
  const draft = photoDraft([
    read('Wattis', 1, '09:00', '10:00', { doubts: ['title'] }),
    read('Wattis', 2, '11:00', '12:00', { doubts: ['title'] }),
    read('Maths', 3, '09:00', '10:00'),
  ]);
  const fields = { title: 'Maths', endMin: 590 };
  const fixed = corrected(draft, {
    type: 'correct',
    id: 'row-0',
    fields,
    wholeSubject: true,
    wholePeriod: true,
  });
  assert.deepEqual(times(fixed), ['09:00-09:50', '11:00-12:00', '09:00-09:50']);
  assert.equal(previewDraft(fixed, NEW_INSTALL).counts.ready, 3);
  const { add } = saving(fixed, NEW_INSTALL).change;
  assert.equal(new Set(add.map((e) => `${e.title} ${e.color} ${e.seriesId}`)).size, 1);

  const alone = corrected(draft, { type: 'correct', id: 'row-0', fields: { title: 'Art' } });
  assert.equal(new Set(alone.rows.map(({ color }) => color)).size, 3);
});

test('near-equal spellings offer to merge; different classes do not', () => {
  const offered = (usual, odd, doubts = []) => {
    const rows = [usual, usual, odd].map((title, at) =>
      read(title, at + 1, '09:00', '10:00', at === 2 && { doubts }),
    );
    return entriesOf(photoDraft(rows))[2].spelling === usual;
  };
  assert.ok(offered('English', 'Eng1ish'));
  assert.ok(offered('Maths', 'Math5'));
  assert.ok(offered('Geography', 'Geograpby'));
  assert.ok(offered('주니어B', '쥬니어B'));
  assert.ok(offered('ソフトウェア工学', 'ソフトウェアエ学'));
  assert.ok(offered('국어', '국이', ['title']));
  const different = [
    ['주니어A', '주니어B'],
    ['영어1', '영어2'],
    ['English', 'English 2'],
    ['Algebra I', 'Algebra II'],
    ['과학', '화학'],
    ['国語', '英語'],
    ['PSA', 'PSS'],
    ['Biology', 'Zoology'],
  ];
  for (const [usual, odd] of different) assert.ok(!offered(usual, odd), odd);
  const codes = [
    ['SDP', 'IDP'],
    ['PSA LAB', 'PSS LAB'],
    ['CS1101S', 'CS1102S'],
  ];
  for (const [usual, odd] of codes) assert.ok(!offered(usual, odd, ['title']), odd);
  assert.ok(offered('BIO', 'B1O'));
});

test('a double period joins, with both boxes, but not across lunch', () => {
  const draft = photoDraft([
    read('Art', 1, '09:00', '09:45', { box: [0.25, 0.25, 0.25, 0.125] }),
    read('Art', 1, '09:55', '10:40', { box: [0.25, 0.375, 0.25, 0.125] }),
    read('Art', 1, '11:40', '12:25'),
  ]);
  const joined = corrected(draft, { type: 'joinDoubles', runs: findDoubles(draft.rows) });
  assert.deepEqual(times(joined), ['09:00-10:40', '11:40-12:25']);
  assert.deepEqual(joined.rows[0].reading.box, [0.25, 0.25, 0.25, 0.25]);
});

test('two cells with no title are not a double period', () => {
  const { rows } = photoDraft([read('', 1, '09:00', '09:45'), read('', 1, '09:55', '10:40')]);
  assert.deepEqual(findDoubles(rows), []);
});

test('what a second photo shows again starts unchecked', () => {
  const rows = [read('Art', 1, '09:00', '10:00'), read('Art', 2, '09:00', '10:00')];
  const draft = corrected(photoDraft([rows[0]]), { type: 'addPhoto', rows, photoId: 'photo-2' });
  assert.deepEqual(
    entriesOf(draft).map(({ state }) => state),
    ['ready', 'skipped', 'ready'],
  );
});

test('a repeat stays unchecked when the lesson that it repeats is corrected', () => {
  const rows = [read('Art', 1, '01:00', '01:45'), read('Art', 1, '01:50', '02:35')];
  const draft = corrected(photoDraft(rows), { type: 'addPhoto', rows, photoId: 'photo-2' });
  const kindsAfter = (correction) =>
    entriesOf(corrected(draft, correction)).map(({ kind }) => kind);
  for (const correction of [
    { type: 'toAfternoon', ids: ['row-0', 'row-1'] },
    { type: 'joinDoubles', runs: [['row-0', 'row-1']] },
    { type: 'correct', id: 'row-0', fields: { day: 2 } },
  ]) {
    assert.deepEqual(kindsAfter(correction).slice(-2), ['repeat', 'repeat'], correction.type);
  }
  const ownCorrection = { type: 'correct', id: 'row-2', fields: { day: 2 } };
  assert.deepEqual(kindsAfter(ownCorrection).slice(-2), [null, 'repeat']);
});

test('a repeat never replaces an event that neither photo shows', () => {
  const art = (day) => read('Art', day, '09:00', '10:00');
  const events = [1, 2, 3, 4, 5].map((day) => ({ title: 'Art', day, startMin: 540, endMin: 600 }));
  const secondPhoto = { type: 'addPhoto', rows: [3, 4].map(art), photoId: 'photo-2' };
  const draft = { ...corrected(photoDraft([1, 2, 3].map(art)), secondPhoto), target: 'active' };
  assert.deepEqual(
    entriesOf(draft, deviceWith({ name: 'Mine', events })).map(({ kind }) => kind),
    ['same', 'same', 'same', 'repeat', 'same'],
  );
});

test('a lesson added to a photo as 1:30 is asked about before Save', () => {
  const fields = { title: 'Art', day: 1, startMin: 90, endMin: 140 };
  const draft = corrected(photoDraft([]), { type: 'addRow', timetable: 0, fields });
  assert.deepEqual(entriesOf(draft)[0].doubts, ['night']);
  assert.equal(doubtedSubjects(previewDraft(draft, NEW_INSTALL)).length, 1);
  assert.deepEqual(entriesOf({ ...draft, source: 'file' })[0].doubts, []);
});

test('doubted subjects come first and stay there, and one step renames and settles them', () => {
  const draft = photoDraft([
    read('Art', 1, '09:00', '10:00'),
    read('Wattis', 2, '09:00', '10:00', { doubts: ['title'] }),
    read('Wattis', 3, '09:00', '10:00'),
    read('Drama', 4, '09:00', '10:00', { doubts: ['end'] }),
  ]);
  const doubted = (from) =>
    doubtedSubjects(previewDraft(draft, NEW_INSTALL), from).map((s) => s.ids);
  assert.deepEqual(doubted(), [['row-1'], ['row-3']]);
  assert.deepEqual(doubted('row-3'), [['row-3'], ['row-1']]);

  const confirmed = corrected(draft, {
    type: 'confirm',
    renames: [{ ids: ['row-1', 'row-2'], title: 'Maths' }],
    seen: { 'row-1': ['title'], 'row-3': ['endMin'] },
  });
  const { subjects, counts } = previewDraft(confirmed, NEW_INSTALL);
  assert.deepEqual(
    subjects.map(({ title }) => title),
    ['Maths', 'Drama', 'Art'],
  );
  assert.equal(counts.ready, 4);
});
