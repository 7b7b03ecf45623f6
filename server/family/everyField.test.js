// A field that is added to the schema fails here until it is carried everywhere.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  EVENT_DEFAULTS,
  EVENT_FIELDS,
  TIMETABLE_DEFAULTS,
  TIMETABLE_FIELDS,
  applyEdit,
  byWeekOrder,
  createTimetable,
  decodeShareLink,
  diffTimetables,
  encodeShareLink,
  pick,
  readExport,
  writeExport,
} from '#core';
import { addFamily } from '../testing/people.js';
import { simulatedDevice } from '../testing/simulatedDevice.js';
import { startTestServer } from '../testing/startTestServer.js';

const EVENT = {
  title: 'Night class',
  location: 'Hall',
  note: 'Bring a pen',
  color: '#123456',
  day: 2,
  startMin: 1320,
  endMin: 1500,
  reminderMode: 'custom',
  reminderMin: 45,
  teacher: '先生',
  weeks: [2],
  from: '2027-01-11',
  until: '2027-03-01',
  allYear: true,
  date: '2027-01-12',
  exceptions: { '2027-01-11': { location: '', note: 'Online', status: 'cancelled' } },
};

// A code numbers its holidays and periods from 0.
const FIELDS = {
  name: 'Everything',
  startHour: 6,
  endHour: 23,
  hideWeekend: true,
  from: '2027-01-04',
  until: '2027-07-21',
  holidays: { 0: { name: 'Break', from: '2027-02-15', until: '2027-02-19' } },
  rotation: { weeks: 3, start: '2027-01-04', skipsHolidays: true },
  periods: { 0: { name: '1', startMin: 540, endMin: 590 } },
};

const { date, ...WEEKLY } = { ...EVENT, day: 1 };
const WHOLE = { ...FIELDS, events: [WEEKLY, EVENT] };
const context = { purchased: true, newId: randomUUID, now: new Date('2027-01-06') };
const stored = createTimetable(WHOLE, context);

const contentOf = (timetable) => ({
  ...pick(timetable, TIMETABLE_FIELDS),
  events: [...timetable.events].sort(byWeekOrder).map((event) => pick(event, EVENT_FIELDS)),
});

function afterUndo(edit) {
  const { timetables, undo } = applyEdit([stored], edit, context);
  return applyEdit(timetables, undo, context).timetables[0];
}

test('the sample sets every field of the schema, none at its default', () => {
  for (const [values, fields, defaults] of [
    [EVENT, EVENT_FIELDS, EVENT_DEFAULTS],
    [FIELDS, TIMETABLE_FIELDS, TIMETABLE_DEFAULTS],
  ]) {
    assert.deepEqual(Object.keys(values).sort(), [...fields].sort());
    for (const field of fields) assert.notEqual(values[field], defaults[field], field);
  }
});

test('every field survives a file, a code, a copy and Undo', () => {
  const link = encodeShareLink(stored, { baseUrl: 'https://timetable.example', withNotes: true });
  const emptying = diffTimetables(stored, createTimetable({ name: 'Empty' }, context));
  for (const [way, timetable] of Object.entries({
    file: readExport(writeExport([stored], context.now)).timetables[0],
    code: decodeShareLink(link),
    copy: createTimetable(stored, context),
    'Undo of a delete': afterUndo({ discard: [stored.id] }),
    'Undo of a change': afterUndo({ changes: { [stored.id]: emptying } }),
  })) {
    assert.deepEqual(contentOf(timetable), WHOLE, way);
  }
});

test('every field reaches a relative, and so does clearing it', async (t) => {
  const running = await startTestServer(t);
  const { owner, members, read } = await addFamily(running);
  const { status, ...snapshot } = await read('?since=0');
  const world = { url: running.url, acknowledged: [], refused: [] };
  const [sender, relative] = [owner, members[0]].map((person) =>
    simulatedDevice(world, person, snapshot, 0),
  );
  t.after(() => [sender, relative].forEach((device) => device.stop()));

  const plain = {
    ...createTimetable({ name: 'Plain' }, context),
    events: stored.events.map(({ id, seriesId, day }) => ({
      ...EVENT_DEFAULTS,
      ...{ id, seriesId, day, title: 'Plain', startMin: 540, endMin: 600 },
    })),
  };
  for (const wanted of [stored, plain, stored]) {
    sender.edit(diffTimetables(sender.read(), wanted));
    await sender.start();
    await relative.start();
    assert.deepEqual(contentOf(relative.read()), contentOf(wanted));
  }
});
