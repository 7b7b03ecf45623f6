import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED, anyTimetable } from '../testing/arbitraries.js';
import { DAYS, shownDays } from '../timetable/week.js';
import { slotTimes } from './axis.js';
import { dayWidths, lanesByWeekday } from './dayWidths.js';
import { datesOfWeek, layoutWeek } from './layoutWeek.js';
import { nextTerm } from './nextTerm.js';
import { usualWeek } from './usualWeek.js';

const lesson = (id, day, fields) => ({ id, title: id, day, startMin: 540, endMin: 600, ...fields });

function layOut(fields, date = '2027-01-06', width = 351) {
  const timetable = { startHour: 8, endHour: 18, ...fields };
  const options = { lanes: lanesByWeekday(timetable), width, hourHeight: 60, detailsOf: () => [] };
  return layoutWeek(timetable, datesOfWeek(date, DAYS), options);
}
const widthsOf = (layout) => layout.days.map(({ width }) => Math.round(width));
const weekdays = [1, 2, 3, 4, 5].map((day) => lesson(`L${day}`, day));

test('a week starts on the first day shown', () => {
  const ends = (firstDay) =>
    datesOfWeek('2027-01-10', shownDays(firstDay)).filter((_, at) => at % 6 === 0);
  assert.deepEqual(ends('mon'), ['2027-01-04', '2027-01-10']);
  assert.deepEqual(ends('sun'), ['2027-01-10', '2027-01-16']);
});

test('empty days are narrow, and a day with overlaps is wider', () => {
  assert.deepEqual(widthsOf(layOut({ events: weekdays })), [61, 61, 61, 61, 61, 24, 24]);
  const events = [...weekdays, lesson('Clash', 2)];
  assert.deepEqual(widthsOf(layOut({ events })), [56, 81, 56, 56, 56, 24, 24]);
});

test('a week that is being filled keeps its days wide enough to tap', () => {
  assert.deepEqual(widthsOf(layOut({ events: [] })), Array(7).fill(50));
  assert.ok(Math.min(...widthsOf(layOut({ events: [lesson('Art', 1)] }))) >= 44);
});

test('the widths are the same in every week, and lessons that never meet widen no day', () => {
  const timetable = {
    rotation: { weeks: 2, start: '2027-01-04' },
    holidays: { h: { from: '2027-01-18', until: '2027-01-22' } },
    events: [
      lesson('A', 1, { weeks: [1] }),
      lesson('B', 1, { weeks: [2] }),
      lesson('Q1', 2, { until: '2027-01-31' }),
      lesson('Q2', 2, { from: '2027-02-01' }),
      ...weekdays.slice(2),
      lesson('Match', 6, { date: '2027-01-16' }),
    ],
  };
  for (const date of ['2027-01-06', '2027-01-13', '2027-01-20', '2027-02-03']) {
    assert.deepEqual(widthsOf(layOut(timetable, date)), [55, 55, 55, 55, 55, 55, 24]);
  }
});

test('a Sunday night ends in the next week, and is not in the Monday of its own', () => {
  const events = [lesson('Night', 7, { date: '2027-01-10', startMin: 1320, endMin: 1800 })];
  const drawn = (date) =>
    layOut({ events }, date).columns.flatMap(({ day, blocks }) =>
      blocks.map(({ startsEarlier, endsLater, height }) => [day, startsEarlier, endsLater, height]),
    );
  assert.deepEqual(drawn('2027-01-06'), [[7, false, true, 119]]);
  assert.deepEqual(drawn('2027-01-13'), [[1, true, false, 359]]);
});

test('a cancelled lesson keeps its place and overlaps nothing', () => {
  const exceptions = { '2027-01-04': { status: 'cancelled' } };
  const { columns } = layOut({ events: [lesson('Art', 1, { exceptions }), lesson('Cover', 1)] });
  const [art, cover] = columns[0].blocks;
  assert.deepEqual([art.cancelled, art.overlaps, cover.overlaps], [true, false, false]);
  assert.ok(art.left + art.width <= cover.left);
});

test('periods take the place of the hours that they cover', () => {
  const periods = { a: { name: '1', startMin: 530, endMin: 620 } };
  const { rows } = layOut({ endHour: 12, periods, events: [] });
  assert.deepEqual(
    rows.map(({ name, startMin }) => name ?? startMin / 60),
    [8, '1', 11],
  );
});

test('a slot takes the times of its period, or of the lessons beside it, or its hour', () => {
  const periods = [{ startMin: 530, endMin: 620 }];
  const beside = [{ day: 2, startMin: 635, endMin: 680 }];
  const times = (minute, day = 1) => Object.values(slotTimes({ day, minute }, periods, beside));
  assert.deepEqual(
    [times(600), times(670), times(700)],
    [
      [530, 620],
      [635, 680],
      [660, 720],
    ],
  );
});

test('any week fills its width with one title size, and no block leaves its day', () => {
  fc.assert(
    fc.property(anyTimetable, fc.constantFrom(281, 321, 351, 800), (timetable, width) => {
      const events = timetable.events.map((event, id) => ({ ...event, id }));
      const { columns, scale } = layOut({ ...timetable, events }, undefined, width);
      assert.equal(Math.round(columns.at(-1).left + columns.at(-1).width), width);
      const sizes = new Set(
        columns.flatMap(({ blocks }) => blocks.flatMap((b) => b.fontSize ?? [])),
      );
      assert.ok(sizes.size <= 1 && [...sizes].every((size) => size >= (width > 281 ? 11 : 10)));
      for (const column of columns) {
        for (const block of column.blocks) {
          assert.ok(block.left + block.width <= column.width + 1);
          assert.ok(block.height >= 23 && block.top + block.height <= scale.height);
        }
      }
    }),
    SEEDED,
  );
});

test('a usual week has its letter’s lessons, whatever happens on those dates', () => {
  const timetable = {
    rotation: { weeks: 2, start: '2027-01-04' },
    holidays: { h: { from: '2027-01-04', until: '2027-01-08' } },
    events: [
      lesson('Maths', 1, { exceptions: { '2027-01-04': { status: 'removed' } } }),
      lesson('A', 2, { weeks: [1] }),
      lesson('B', 2, { weeks: [2] }),
      lesson('Over', 3, { until: '2026-12-18' }),
      lesson('Dentist', 4, { date: '2027-01-07' }),
    ],
  };
  const titles = (week) => usualWeek(timetable, '2027-01-06', week).map(({ title }) => title);
  assert.deepEqual(
    [titles(1), titles(2)],
    [
      ['Maths', 'A'],
      ['Maths', 'B'],
    ],
  );
});

test('the next timetable is offered only once the term has ended', () => {
  const spring = { until: '2027-03-26' };
  const sibling = { from: '2026-09-01', until: '2027-07-21' };
  const [summer, autumn] = [{ from: '2027-04-12' }, { from: '2027-09-02' }];
  const all = [{}, { until: '2026-12-18' }, spring, sibling, autumn, summer];
  assert.equal(nextTerm(all, spring, '2027-03-26'), undefined);
  assert.equal(nextTerm(all, spring, '2027-03-27'), summer);
  assert.equal(nextTerm([{}, spring], spring, '2027-03-27'), undefined);
});

test('empty days stay wide enough for a thumb while the others can be read', () => {
  assert.deepEqual(dayWidths([1, 1, 0, 0, 0, 0, 0], 360), [70, 70, 44, 44, 44, 44, 44]);
});
