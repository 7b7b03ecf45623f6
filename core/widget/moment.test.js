import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, toDateText } from '../dates/days.js';
import { DAYS, toClockText } from '../timetable/week.js';
import { agendaBetween, fitWidget, nowAndNext, widgetTimeline, widgetsAt } from './index.js';

process.env.TZ = 'America/New_York';

const WORDS = {
  next: 'Next',
  dayDone: 'Done',
  freeDay: 'Free',
  more: '+#',
  outdated: 'Open',
  after: 'After #',
};
const DAY_MS = 86_400_000;

/** Four weeks from `now`, as the app would write them. */
function snapshotOf(events, now, fields) {
  const today = toDateText(now);
  const until = addDays(today, 27);
  const timetable = {
    events: events.map((event, id) => ({ id, title: 'Maths', ...event })),
    ...fields,
  };
  return {
    words: WORDS,
    weekdays: DAYS.map((day) => ({
      name: `Day ${day}`,
      short: `D${day}`,
      nextWeek: `Next D${day}`,
    })),
    hours: Array.from({ length: 24 }, (_, hour) => `${hour}:#`),
    until,
    events: agendaBetween(timetable, fields ?? {}, today, until).map(({ occurrence, ...span }) => ({
      ...span,
      title: occurrence.title,
      dateText: occurrence.date,
      startText: toClockText(occurrence.startMin),
      untilText: `until ${toClockText(occurrence.endMin % 1440)}`,
    })),
  };
}

const weeks = fc
  .array(fc.tuple(fc.constantFrom(...DAYS), fc.nat(1439), fc.integer({ min: 1, max: 300 })), {
    maxLength: 30,
    size: 'max',
  })
  .map((rows) =>
    rows.map(([day, startMin, length], index) => ({
      title: `E${index}`,
      day,
      startMin,
      endMin: startMin + length,
    })),
  );

// The days around both of New York's clock changes in 2027.
const moments = fc
  .tuple(fc.constantFrom('2027-03-13T12:00Z', '2027-11-06T12:00Z'), fc.nat(DAY_MS))
  .map(([start, later]) => new Date(Date.parse(start) + later));

test('at any later moment, the timeline shows what the rule says', () => {
  const sizes = fc.constantFrom('small', 'medium');
  fc.assert(
    fc.property(weeks, moments, sizes, (events, now, size) => {
      const snapshot = snapshotOf(events, now);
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
  const snapshot = snapshotOf([{ day: 7, startMin: 130, endMin: 150 }], new Date('2027-03-13'));
  const { changesAt } = widgetsAt(snapshot, new Date('2027-03-14T01:30-05:00'));
  assert.deepEqual(changesAt, new Date('2027-03-14T03:00-04:00'));
  assert.equal(widgetsAt(snapshot, changesAt).medium.today, 'Done');
});

test('in the hour that autumn repeats, the next change is still ahead', () => {
  const snapshot = snapshotOf([{ day: 7, startMin: 90, endMin: 200 }], new Date('2027-11-06'));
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
    return widgetTimeline(snapshotOf(events, now), now, { size: 'medium', rowCount: 4 });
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
    fitWidget({ events: starts.map((start) => ({ startText: start })) }, { words: WORDS }, 2);
  const times = (starts) => fit(starts).rows.map(({ when }) => when);
  assert.deepEqual(times(['오전 9:00', '오전 10:00']), ['오전 \u20079:00', '오전 10:00']);
  assert.deepEqual(times(['8:00', '9:00', '10:00']), ['8:00', '9:00']);
  assert.equal(fit(['8:00', '9:00', '10:00']).more, '+1');
  assert.equal(fit(['8:00', '9:00']).more, undefined);
});

const MONDAY = new Date('2027-01-04T06:00');
const maths = { day: 1, startMin: 540, endMin: 600 };

function shownAt(time, events, fields, options) {
  const snapshot = snapshotOf(events, MONDAY, fields);
  const { small, medium } = widgetsAt(snapshot, new Date(`2027-01-${time}`), options);
  const { today, heading, rows } = fitWidget(medium, snapshot, 4);
  return [
    `${small.heading} ${small.event.when}`,
    today,
    heading,
    ...rows.map(({ when }) => when),
  ].filter(Boolean);
}

test('in the middle of a night it is under way, and the next is the next night', () => {
  const nights = [5, 6].map((day) => ({ day, startMin: 1320, endMin: 1800 }));
  assert.deepEqual(shownAt('08T23:00', nights), ['Next D6 22:00', 'Day 5', 'until 06:00']);
  assert.deepEqual(shownAt('09T03:00', nights), ['Next 22:00', 'Day 6', 'until 06:00', '22:00']);
  assert.deepEqual(shownAt('10T07:00', nights), ['Next D5 22:00', 'Done', 'Day 5', '22:00']);
});

test('a holiday, a cancelled lesson, a pause and a skip are all left out', () => {
  const nextWeek = ['Next Next D1 09:00', 'Free', 'Next D1', '09:00'];
  const holidays = { h: { from: '2027-01-04', until: '2027-01-08' } };
  const cancelled = { ...maths, exceptions: { '2027-01-04': { status: 'cancelled' } } };
  assert.deepEqual(shownAt('04T07:00', [maths], { holidays }), nextWeek);
  assert.deepEqual(shownAt('04T07:00', [cancelled]), nextWeek);
  assert.deepEqual(shownAt('04T07:00', [maths], { pausedUntil: '2027-01-05' }), nextWeek);
  assert.deepEqual(
    shownAt('04T07:00', [maths], { skips: [{ eventId: 0, date: '2027-01-04' }] }),
    nextWeek,
  );
});

test('a term that starts after the snapshot ends is still announced', () => {
  assert.equal(shownAt('04T07:00', [maths], { from: '2027-04-10' })[0], 'Next 2027-04-12 09:00');
});

test('a widget that may lag names the time that it speaks for, while today has more to come', () => {
  const lagging = (time) => shownAt(time, [maths], {}, { mayLag: true });
  assert.deepEqual(lagging('04T08:05'), ['After 8:05 09:00', 'Day 1 · After 8:05', '09:00']);
  assert.equal(lagging('05T08:05')[0], 'Next D1 09:00');
});

test('now and next: a gap has only a next, and the evening has tomorrow’s first', () => {
  const events = [maths, { day: 1, startMin: 660, endMin: 720 }, { ...maths, day: 2 }].map(
    (event, id) => ({ ...event, id }),
  );
  const at = (time) =>
    Object.values(nowAndNext({ events }, {}, new Date(`2027-01-04T${time}`))).map(
      (each) => each?.id,
    );
  assert.deepEqual(
    [at('09:00'), at('10:00'), at('12:00')],
    [
      [0, 1],
      [undefined, 1],
      [undefined, 2],
    ],
  );
});
