import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAYS, byWeekOrder, toClockText } from '../timetable/week.js';
import { fitWidget, widgetTimeline, widgetsAt } from './index.js';

process.env.TZ = 'America/New_York';

const WORDS = { next: 'Next', dayDone: 'Done', freeDay: 'Free', more: '+#', outdated: 'Open' };
const DAY_MS = 86_400_000;

const snapshotOf = (events) => ({
  words: WORDS,
  days: DAYS.map((day) => ({
    name: `Day ${day}`,
    short: `D${day}`,
    nextWeek: `Next D${day}`,
    events: events
      .filter((event) => event.day === day)
      .sort(byWeekOrder)
      .map((event) => ({ title: 'Maths', ...event, start: toClockText(event.startMin) })),
  })),
});

const weeks = fc
  .array(fc.tuple(fc.constantFrom(...DAYS), fc.nat(1439), fc.integer({ min: 1, max: 300 })), {
    maxLength: 30,
    size: 'max',
  })
  .map((rows) =>
    snapshotOf(
      rows.map(([day, startMin, length], index) => ({
        title: `E${index}`,
        day,
        startMin,
        endMin: Math.min(1440, startMin + length),
      })),
    ),
  );

// The days around both of New York's clock changes in 2027.
const moments = fc
  .tuple(fc.constantFrom('2027-03-13T12:00Z', '2027-11-06T12:00Z'), fc.nat(DAY_MS))
  .map(([start, later]) => new Date(Date.parse(start) + later));

test('at any later moment, the timeline shows what the rule says', () => {
  const sizes = fc.constantFrom('small', 'medium');
  fc.assert(
    fc.property(weeks, moments, sizes, (snapshot, now, size) => {
      const timeline = widgetTimeline(snapshot, now, { size, rowCount: 4 });
      for (let later = 0; later < 21 * DAY_MS; later += later < DAY_MS ? 420_000 : 25_200_000) {
        const moment = new Date(now.getTime() + later);
        assert.deepEqual(
          timeline.findLast(({ date }) => date <= moment).props,
          fitWidget(widgetsAt(snapshot, moment)[size], snapshot, 4),
        );
      }
      assert.ok(timeline.every(({ date }, index) => !index || date > timeline[index - 1].date));
    }),
    { seed: 8, numRuns: 60 },
  );
});

test('an event in the hour that spring skips is over when the clock jumps', () => {
  const snapshot = snapshotOf([{ day: 7, startMin: 130, endMin: 150 }]);
  const { changesAt } = widgetsAt(snapshot, new Date('2027-03-14T01:30-05:00'));
  assert.deepEqual(changesAt, new Date('2027-03-14T03:00-04:00'));
  assert.equal(widgetsAt(snapshot, changesAt).medium.message, 'Done');
});

test('in the hour that autumn repeats, the next change is still ahead', () => {
  const snapshot = snapshotOf([{ day: 7, startMin: 90, endMin: 200 }]);
  const { changesAt } = widgetsAt(snapshot, new Date('2027-11-07T01:10-05:00'));
  assert.deepEqual(changesAt, new Date('2027-11-07T01:30-05:00'));
});

test('a timeline ends by asking for the app, sooner for a very full week', () => {
  const now = new Date('2027-01-04T00:00-05:00');
  const timelineOf = (count) => {
    const events = Array.from({ length: count }, (_, index) => ({
      day: (index % 7) + 1,
      startMin: Math.floor(index / 7) * 5,
      endMin: Math.floor(index / 7) * 5 + 5,
    }));
    return widgetTimeline(snapshotOf(events), now, { size: 'medium', rowCount: 4 });
  };
  assert.deepEqual(timelineOf(35).at(-1), {
    date: new Date('2027-02-01T00:00-05:00'),
    props: { message: 'Open' },
  });
  assert.equal(timelineOf(2000).length, 200);
  assert.deepEqual(timelineOf(2000).at(-1).props, { message: 'Open' });
});

test('a list lines up its times, and counts what does not fit', () => {
  const fit = (starts) =>
    fitWidget({ events: starts.map((start) => ({ start })) }, { words: WORDS }, 2);
  const times = (starts) => fit(starts).rows.map(({ when }) => when);
  assert.deepEqual(times(['오전 9:00', '오전 10:00']), ['오전 \u20079:00', '오전 10:00']);
  assert.deepEqual(times(['8:00', '9:00', '10:00']), ['8:00', '9:00']);
  assert.equal(fit(['8:00', '9:00', '10:00']).more, '+1');
  assert.equal(fit(['8:00', '9:00']).more, undefined);
});
