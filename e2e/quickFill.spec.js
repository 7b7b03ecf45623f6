import { occurrencesBetween } from '#core';
import {
  blocks,
  button,
  choose,
  field,
  openApp,
  openFromAddMenu,
  openFromMenu,
  shown,
  storedTimetables,
} from './support/app.js';
import { tapDate } from './support/dates.js';
import { doubleTap } from './support/doubleTap.js';
import { expect, test } from './support/test.js';

const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
const SUBJECTS = [
  'Maths',
  'English',
  'Science',
  'French',
  'History',
  'Geography',
  'Art',
  'Music',
  'PE',
  'Computing',
];

const cell = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}: `) });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const stored = async (page) => (await storedTimetables(page))[0];
const fortnight = async (page) =>
  occurrencesBetween(await stored(page), '2027-01-11', '2027-01-24').map(
    ({ date, title, startMin, endMin }) => `${date.slice(8)} ${title} ${startMin}-${endMin}`,
  );

test.beforeEach(({ page }) => page.clock.setFixedTime('2027-01-13T10:00Z'));

test('25 lessons of ten subjects, with rooms and bell times, take at most 60 inputs', async ({
  page,
}) => {
  await openApp(page);
  // The page counts every tap and every filled field, so that the test cannot miss one.
  await page.evaluate(() => {
    window.inputs = 0;
    for (const type of ['click', 'input'])
      window.addEventListener(type, () => window.inputs++, true);
  });
  await button(page, 'Quick fill').click();
  await page.getByRole('button', { name: /^British secondary/ }).click();
  await field(page, 'Period 1: Start').fill('08:50');
  await button(page, 'Lesson (min): less').click();
  await button(page, 'Remove last').click();
  await button(page, 'Use these times').click();

  const starts = [530, 585, 660, 715, 820];
  const wanted = [];
  for (const [index, title] of SUBJECTS.entries()) {
    await field(page, 'Subject').fill(title);
    await field(page, 'Location').fill(`R${index}`);
    for (let place = index; place < 25; place += SUBJECTS.length) {
      const [day, period] = [place % 5, Math.floor(place / 5)];
      await cell(page, `${DAYS[day]} P${period + 1}`).click();
      wanted.push(`${title} R${index} ${day + 1} ${starts[period]} ${starts[period] + 55}`);
    }
  }
  await button(page, 'Save').click();
  const inputs = await page.evaluate(() => window.inputs);
  // The budget is 60. The documents give this count.
  expect(inputs).toBe(52);

  await page.reload();
  await expect(blocks(page)).toHaveCount(25);
  const { events } = await stored(page);
  expect(
    events.map((e) => `${e.title} ${e.location} ${e.day} ${e.startMin} ${e.endMin}`).sort(),
  ).toEqual(wanted.sort());
  expect(new Set(events.map(({ color }) => color)).size).toBe(10);
});

test('weeks A and B are filled apart, a second tap clears, and Undo takes a tap back', async ({
  page,
}) => {
  await openApp(page);
  await openFromAddMenu(page, 'Quick fill');
  await button(page, 'Go on without bell times').click();
  await field(page, 'Subject').fill('Art');
  await cell(page, 'Monday 9:00').click();
  await doubleTap(cell(page, 'Tuesday 9:00'));
  await button(page, 'Use weeks A and B').click();
  await radio(page, 'Week B').first().click();
  await field(page, 'Subject').fill('Music');
  await cell(page, 'Monday 9:00').click();
  await cell(page, 'Friday 9:00').click();
  await button(page, 'Undo').click();
  await button(page, 'Save').click();
  await expect.poll(() => fortnight(page)).toEqual(['11 Art 540-600', '18 Music 540-600']);
});

test('shifts are stamped on dates', async ({ page }) => {
  await openApp(page);
  await openFromAddMenu(page, 'Quick fill');
  await radio(page, 'Shifts').click();
  await field(page, 'Start').fill('07:00');
  for (const date of ['2027-01-14', '2027-01-15']) await tapDate(page, date);
  await radio(page, 'Night').click();
  for (const date of ['2027-01-15', '2027-01-17']) await tapDate(page, date);
  await button(page, 'Save').click();
  await expect
    .poll(() => fortnight(page))
    .toEqual(['14 Early 420-840', '15 Night 1320-1800', '17 Night 1320-1800']);
});

test('moving a period offers to move its lessons', async ({ page }) => {
  const [first, second] = [
    { startMin: 540, endMin: 590 },
    { startMin: 600, endMin: 650 },
  ];
  const periods = { a: { name: '1', ...first }, b: { name: '2', ...second } };
  const events = [
    { title: 'Art', day: 1, ...first },
    { title: 'Maths', day: 1, ...second },
  ];
  await openApp(page, { timetables: [{ name: 'Term', periods, events }] });
  await openFromMenu(page, 'Timetables');
  await button(page, 'More for Term').click();
  await choose(page, 'Rename and set hours');
  await field(page, 'Period 2: Start').fill('09:40');
  await expect(shown(page, 'This period starts before the one before it ends')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await field(page, 'Period 2: Start').fill('10:15');
  await button(page, 'Save').click();
  await choose(page, 'Move 1 lesson with its period');
  const moved = { startMin: 615, endMin: 665 };
  await expect
    .poll(() => stored(page))
    .toMatchObject({ periods: { a: first, b: moved }, events: [first, moved] });
});
