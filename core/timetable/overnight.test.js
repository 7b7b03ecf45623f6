import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planReminders } from '../reminders/index.js';
import { countingIds } from '../testing/arbitraries.js';
import { applyChange } from './change.js';
import { createTimetable } from './create.js';
import { blankEvent } from './eventForm.js';
import { looksOvernight, overnightChange } from './overnight.js';

const newId = countingIds();
const empty = createTimetable({ name: 'Rota' }, { newId, now: new Date(0) });
const blank = blankEvent(empty, { startMin: 22 * 60 });
const night = { ...blank, days: [6, 7], title: 'Night shift', endMin: 6 * 60 };

test('only an evening start with an end the next morning looks like a night', () => {
  const looks = ([start, end]) => looksOvernight({ startMin: start * 60, endMin: end * 60 });
  assert.equal(looks([22, 6]), true);
  assert.equal(looks([16.5, 9]), true);
  assert.equal(looks([10, 9]), false);
  assert.equal(looks([20, 19]), false);
  assert.equal(looks([22, 24]), false);
  assert.equal(looksOvernight({ startMin: 1320, endMin: null }), false);
});

test('a night runs on into the next day, Sunday’s into Monday, and reminds once', () => {
  const rota = applyChange(empty, overnightChange(night, newId), {});
  assert.deepEqual(
    rota.events.map(({ day, startMin, endMin }) => `${day} ${startMin}-${endMin}`).sort(),
    ['1 0-360', '6 1320-1440', '7 0-360', '7 1320-1440'],
  );
  const settings = { defaultReminderMin: 10, activeTimetableId: rota.id };
  assert.deepEqual(
    planReminders([rota], settings, new Date(2027, 0, 4)).map(({ weekday, min }) => [weekday, min]),
    [
      [6, 1310],
      [7, 1310],
    ],
  );
});

test('a night with no title is not saved', () => {
  assert.equal(overnightChange({ ...night, title: ' ' }, newId), null);
});
