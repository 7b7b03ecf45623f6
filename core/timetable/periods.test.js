import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BELL_PATTERNS } from '../draft/bells.js';
import { openEditor } from '../testing/editing.js';
import { formOf } from './eventForm.js';
import {
  listPeriods,
  periodProblems,
  periodsFromBells,
  updatesFollowingPeriods,
  withNextPeriod,
} from './periods.js';

const periods = periodsFromBells({}, BELL_PATTERNS.koMiddle, 3);
const inWords = (some) =>
  listPeriods(some).map(({ name, startMin, endMin }) => `${name} ${startMin}-${endMin}`);

test('a pattern retimes numbered periods under their ids, and leaves others alone', () => {
  const own = {
    reg: { name: 'Reg', startMin: 500, endMin: 515 },
    a: { name: '１限', startMin: 530, endMin: 580 },
    b: { name: 'P3', startMin: 700, endMin: 750 },
  };
  const timed = periodsFromBells(own, BELL_PATTERNS.koMiddle, 2);
  assert.deepEqual(inWords(timed), ['Reg 500-515', '１限 540-585', '2 595-640']);
  assert.equal(timed.a.startMin, 540);
});

test('one more period is like the last', () => {
  assert.equal(inWords(withNextPeriod(periods)).at(-1), '4 705-750');
});

test('a period that overlaps the one before or runs backwards is named', () => {
  assert.deepEqual(periodProblems(periods), {});
  const wrong = {
    ...periods,
    p2: { ...periods.p2, startMin: 580 },
    p3: { ...periods.p3, endMin: 645 },
  };
  assert.deepEqual(periodProblems(wrong), {
    p2: { startMin: 'periodsOverlap' },
    p3: { endMin: 'endBeforeStart' },
  });
});

test('lessons follow the periods that they start and end with', () => {
  const events = Object.entries({
    first: [540, 585],
    double: [540, 640],
    short: [595, 615],
    club: [600, 640],
  }).map(([id, [startMin, endMin]]) => ({ id, startMin, endMin }));
  const later = { ...periods, p2: { name: '2', startMin: 600, endMin: 650 } };
  assert.deepEqual(updatesFollowingPeriods({ events, periods }, later), [
    { id: 'double', startMin: 540, endMin: 650 },
    { id: 'short', startMin: 600, endMin: 620 },
  ]);
});

test('a new event’s end follows its start until it is touched', () => {
  const end = (...steps) =>
    formOf(openEditor({ timetable: { events: [], periods } }, ...steps)).endMin;
  assert.equal(end({ startMin: 900 }), 960);
  assert.equal(end({ startMin: 595 }), 640);
  assert.equal(end({ startMin: 1410 }), 1440);
  assert.equal(end({ endMin: 700 }, { startMin: 900 }), 700);
});
