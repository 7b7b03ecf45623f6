// Week and its pictures, Today, reminders, widgets and calendar export, side by side.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { writeCalendar } from './calendar/index.js';
import { addDays, datesBetween, daysBetween, isInRange, toDateText } from './dates/days.js';
import { lastOccurrenceUntil } from './dates/search.js';
import { lanesByWeekday, layoutWeek } from './grid/index.js';
import { coveredUntil, planReminders } from './reminders/index.js';
import { announcedBetween } from './reminders/mutes.js';
import { SEEDED } from './testing/arbitraries.js';
import { anyDate, anyDatedTimetable } from './testing/datedArbitraries.js';
import {
  agendaBetween,
  datesToName,
  dayAgenda,
  nowAndNext,
  widgetTimeline,
} from './widget/index.js';

// Its clocks go forward in the middle of the generated weeks.
process.env.TZ = 'Europe/London';

const sorted = (lines) => [...new Set(lines)].sort();
const lineOf = ({ date, startMin, title, location }) => [date, startMin, title, location].join();
const linesOf = (occurrences) => sorted(occurrences.filter((each) => !each.cancelled).map(lineOf));

function onWeek(timetable, dates) {
  const options = { lanes: lanesByWeekday(timetable), width: 350, hourHeight: 60 };
  const { columns } = layoutWeek(timetable, dates, { ...options, detailsOf: () => [] });
  return columns.flatMap(({ blocks, occurrences }) =>
    blocks.filter((block) => !block.startsEarlier).map(({ name }) => occurrences.get(name)),
  );
}

const onToday = (timetable, dates) =>
  dates.flatMap((date) =>
    dayAgenda([timetable], date)
      .map(({ occurrence }) => occurrence)
      .filter((occurrence) => occurrence?.date === date),
  );

/** What a plan that was made at `now` rings for on `dates`. */
function reminded(timetable, dates, now) {
  const settings = { defaultReminderMin: 60, activeTimetableId: timetable.id };
  const plan = planReminders([timetable], settings, now, { capacity: 450 });
  assert.ok((coveredUntil(plan) ?? Infinity) > new Date(`${dates.at(-1)}T23:59`));
  return plan.flatMap(({ items, repeats }) =>
    items.flatMap(({ event }) => {
      const ringsFor = (date) =>
        repeats
          ? date >= event.date && daysBetween(event.date, date) % 7 === 0
          : date === event.date;
      return event ? dates.filter(ringsFor).map((date) => ({ ...event, date })) : [];
    }),
  );
}

/** The exported file, as ical.js expands it. */
function inCalendar(timetable, dates, now) {
  const text = writeCalendar(timetable, { zone: 'Europe/London', now });
  const entries = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  const valueOf = (entry, name) => entry.getFirstPropertyValue(name);
  const nameOf = (entry, start) => `${valueOf(entry, 'uid')} ${start}`;
  const replaced = entries.map((entry) => nameOf(entry, valueOf(entry, 'recurrence-id')));
  const found = [];
  for (const entry of entries.filter((each) => !valueOf(each, 'dtstart').isDate)) {
    const add = (start) =>
      found.push({
        date: String(start).slice(0, 10),
        startMin: start.hour * 60 + start.minute,
        title: valueOf(entry, 'summary'),
        location: valueOf(entry, 'location') ?? '',
        cancelled: valueOf(entry, 'status') === 'CANCELLED',
      });
    if (entry.hasProperty('recurrence-id')) {
      add(valueOf(entry, 'dtstart'));
      continue;
    }
    const starts = new ICAL.Event(entry, { exceptions: [] }).iterator();
    for (let start; (start = starts.next()) && String(start).slice(0, 10) <= dates.at(-1);) {
      if (!replaced.includes(nameOf(entry, start))) add(start);
    }
  }
  return found.filter(({ date }) => dates.includes(date));
}

/** The widgets' snapshot at `now`, with an occurrence's whole line as its title. */
function snapshotOf(timetable, now, others) {
  const today = toDateText(now);
  const until = addDays(today, 27);
  const agenda = agendaBetween(timetable, {}, today, until, others);
  const named = datesToName(agenda, today);
  const events = agenda.map(({ occurrence, start, end }) => ({
    start,
    end,
    title: lineOf(occurrence),
    startText: '',
    dateText: named.find((date) => date === occurrence.date),
  }));
  const weekdays = Array(7).fill({ name: '', short: '', nextWeek: '' });
  return { words: { more: '' }, weekdays, until, events };
}

const faceOf = (size, snapshot, now, later) =>
  widgetTimeline(snapshot, now, { size, rowCount: 99 })
    .filter(({ date }) => date <= later)
    .at(-1).props;

/** The app last ran at `now`, up to two weeks before the seven `dates`. */
const anyWeek = fc
  .tuple(fc.noBias(anyDate), fc.integer({ min: 1, max: 14 }))
  .map(([date, before]) => ({
    now: new Date(`${addDays(date, -before)}T12:00`),
    dates: datesBetween(date, addDays(date, 6)),
  }));

const anyRemindingTimetable = anyDatedTimetable.map((timetable) => ({
  ...timetable,
  deleted: false,
  events: timetable.events.map((event) => ({ ...event, reminderMode: 'default' })),
}));

test('every view of a week names the same lessons', () => {
  const check = (timetable, { now, dates }) => {
    const drawn = onWeek(timetable, dates);
    for (const view of [onToday, reminded, inCalendar])
      assert.deepEqual(linesOf(view(timetable, dates, now)), linesOf(drawn));

    const snapshot = snapshotOf(timetable, now);
    for (const date of dates) {
      const midnight = new Date(`${date}T00:00`);
      const listed = (faceOf('medium', snapshot, now, midnight).rows ?? []).map(
        ({ title }) => title,
      );
      assert.deepEqual(
        sorted(listed.filter((line) => line.startsWith(date))),
        linesOf(drawn.filter((each) => each.date === date)),
      );
      const { next } = nowAndNext(timetable, {}, midnight);
      assert.equal(faceOf('small', snapshot, now, midnight).event?.title, next && lineOf(next));
    }
  };
  fc.assert(fc.property(anyRemindingTimetable, anyWeek, check), { ...SEEDED, numRuns: 100 });
});

test('outside the active term, the small widget names the next lesson of any timetable', () => {
  const check = (active, other, { now, dates: [date] }) => {
    fc.pre(active.events.length > 0);
    const last = lastOccurrenceUntil(active, '2028-06-01')?.date ?? '';
    const ahead = (timetable) => announcedBetween(timetable, {}, addDays(date, 1), '2028-01-01');
    const [first] = ahead(other)
      .filter((each) => !isInRange(each.date, active) || each.date > last)
      .concat(ahead(active))
      .map((each) => each.date)
      .sort();
    const snapshot = snapshotOf(active, now, [other]);
    const { event } = faceOf('small', snapshot, now, new Date(`${date}T23:59`));
    assert.equal(event?.title.slice(0, 10), first);
    assert.ok(!event?.when.includes('undefined'));
  };
  fc.assert(fc.property(anyDatedTimetable, anyDatedTimetable, anyWeek, check), {
    ...SEEDED,
    numRuns: 300,
  });
});
