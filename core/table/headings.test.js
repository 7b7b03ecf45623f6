import assert from 'node:assert/strict';
import { test } from 'node:test';
import { brief, rowsOfPage, tablePage } from './testing/page.js';

const TITLES = ['Art', 'Latin', 'Music'];
const table = (headings, cellOf = (title) => title) =>
  tablePage([
    ['', 'Mon', 'Tue', 'Wed'],
    ...headings.map((heading, slot) => [heading, ...Array(3).fill(cellOf(TITLES[slot]))]),
  ]);
const monday = (page) =>
  rowsOfPage(page)
    .filter(({ day }) => day === 1)
    .map(brief);

test('an upright dash between two times is not period 1', () => {
  assert.deepEqual(monday(table(['1/8:50/1/10:30', '2/10:40/1/12:20', '3/12:30/1/14:10'])), [
    '1 08:50-10:30 Art',
    '1 10:40-12:20 Latin',
    '1 12:30-14:10 Music',
  ]);
});

test('hourly starts under period numbers head the rows of a table, and are no ruler', () => {
  assert.deepEqual(monday(table(['1/08:30', '2/09:30', '3/10:30'])), [
    '1 08:30- Art',
    '1 09:30- Latin',
    '1 10:30- Music',
  ]);
});

test('a double period is not taken for a time', () => {
  assert.deepEqual(monday(table(['1-2限/08:50-10:20', '3-4限/10:30-12:00', '5-6限/13:00-14:30'])), [
    '1 08:50-10:20 Art',
    '1 10:30-12:00 Latin',
    '1 13:00-14:30 Music',
  ]);
});

test('a week may start on Saturday', () => {
  const page = tablePage([
    ['', 'Sat', 'Sun', 'Mon', 'Tue'],
    ['9:00-10:00', 'Art', 'Latin', 'Music', 'Drama'],
    ['10:00-11:00', 'Yoga', '', '', ''],
  ]);
  assert.deepEqual(
    rowsOfPage(page).map(({ day, title }) => `${day} ${title}`),
    ['1 Music', '2 Drama', '6 Art', '6 Yoga', '7 Latin'],
  );
});

test('days may be single letters, of which T says nothing by itself', () => {
  const page = tablePage(
    [
      ['', ...'MTWTF'],
      ['1', ...TITLES, 'Drama', 'Yoga'],
      ['2', '', '', '', '', ''],
    ],
    { ruled: false },
  );
  assert.deepEqual(
    rowsOfPage(page).map(({ day }) => day),
    [1, 2, 3, 4, 5],
  );
});

test('with no time axis, each lesson goes by its own times, and 06:30 is in the morning', () => {
  const page = tablePage(
    [
      ['Mon', 'Tue'],
      ['06:30-07:15/Spin', '9:00am/Yoga'],
      ['18:00-19:00/Zumba', '5:30pm/Spin'],
    ],
    { ruled: false },
  );
  assert.deepEqual(rowsOfPage(page).map(brief), [
    '1 06:30-07:15 Spin',
    '1 18:00-19:00 Zumba',
    '2 09:00- Yoga',
    '2 17:30- Spin',
  ]);
});

test('a range in brackets may wrap', () => {
  const headings = [9, 10, 11].map((hour, index) => `${index + 1}교시/(${hour}:00~/${hour}:50)`);
  assert.equal(monday(table(headings))[0], '1 09:00-09:50 Art');
});

test('a shift of twelve hours keeps its start and its end', () => {
  const shifts = ['Ward/07:00-19:30', 'Ward/09:00-17:00'];
  const page = tablePage([
    ['Mon', 'Tue', 'Wed', 'Thu'],
    [...shifts, ...shifts],
  ]);
  assert.deepEqual(monday(page), ['1 07:00-19:30 Ward']);
});

test('an hour may have its AM on the line below', () => {
  assert.equal(monday(table(['9/AM', '11/AM', '2/PM'])).at(-1), '1 14:00- Music');
});

test('a period written downwards is not an hour', () => {
  assert.equal(monday(table(['1/時/限', '2/時/限', '3/時/限']))[0], '1 p1-1 Art');
});
