import { occurrencesBetween, rotationWeekOn } from '#core';
import {
  button,
  choose,
  field,
  fillEvent,
  openApp,
  openFromAddMenu,
  openFromMenu,
  shown,
  storedTimetables,
} from './support/app.js';
import { tapDate } from './support/dates.js';
import { expect, test } from './support/test.js';

const lesson = (title, day, more) => ({ title, day, startMin: 540, endMin: 600, ...more });
const stored = async (page) => (await storedTimetables(page))[0];
const named = (page, start, role = 'button') =>
  page.getByRole(role, { name: new RegExp(`^${start}`) });
const datesOf = async (page, until) =>
  occurrencesBetween(await stored(page), '2027-01-01', until).map(({ date }) => date.slice(5));

test.beforeEach(({ page }) => page.clock.setFixedTime('2027-01-13T10:00Z'));

async function editTimetable(page) {
  await button(page, 'More for Term').click();
  await choose(page, 'Rename and set hours');
}

async function pickDate(page, label, date) {
  await named(page, label).click();
  await tapDate(page, date);
}

async function startEvent(page, title, repeats) {
  await openFromAddMenu(page, 'New event');
  await fillEvent(page, { title });
  await named(page, 'Repeats').click();
  await choose(page, repeats);
}

test('a term, a holiday and A/B weeks are set with no anchor date, and corrected later', async ({
  page,
}) => {
  await openApp(page, { timetables: [{ name: 'Term', events: [lesson('Maths', 1)] }] });
  await openFromMenu(page, 'Timetables');
  await editTimetable(page);
  await expect(named(page, 'First day')).toHaveCount(0);
  await named(page, 'Term dates', 'switch').click();
  await pickDate(page, 'Last day', '2027-03-26');
  await pickDate(page, 'First day', '2027-04-01');
  await expect(shown(page, 'The last day is before the first day')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await pickDate(page, 'First day', '2026-12-14');

  await named(page, 'Rotating weeks', 'switch').click();
  await named(page, 'Week B', 'radio').click();
  await button(page, 'Add a holiday').click();
  await field(page, 'Holiday name').fill('Winter');
  await tapDate(page, '2026-12-21');
  await tapDate(page, '2027-01-08');
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await page.reload();
  const term = await stored(page);
  expect(term).toMatchObject({ from: '2026-12-14', until: '2027-03-26' });
  expect(Object.values(term.holidays)).toEqual([
    { name: 'Winter', from: '2026-12-21', until: '2027-01-08' },
  ]);
  expect(rotationWeekOn(term, '2027-01-13')).toBe(2);

  await openFromMenu(page, 'Timetables');
  await editTimetable(page);
  await named(page, 'Week A', 'radio').click();
  await pickDate(page, 'Last day', '2027-03-12');
  await expect(shown(page, 'These dates hide 2 lessons. None is deleted.')).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(async () => rotationWeekOn(await stored(page), '2027-01-13')).toBe(1);
});

test('removing the rotation asks which week to keep, and can be undone', async ({ page }) => {
  const events = [lesson('Art', 1, { weeks: [1] }), lesson('Music', 1, { weeks: [2] })];
  const rotation = { weeks: 2, start: '2027-01-04', skipsHolidays: false };
  await openApp(page, { timetables: [{ name: 'Term', rotation, events }] });
  await openFromMenu(page, 'Timetables');
  await editTimetable(page);
  await named(page, 'Rotating weeks', 'switch').click();
  await choose(page, 'Week B');
  await button(page, 'Save').click();
  await expect.poll(async () => (await stored(page)).events).toMatchObject([{ title: 'Music' }]);
  await button(page, 'Undo').click();
  await expect
    .poll(() => stored(page))
    .toMatchObject({ rotation, events: [{ weeks: [2] }, { weeks: [1] }] });
});

test('"Week B" in a plain timetable starts a rotation from the answer to "now"', async ({
  page,
}) => {
  await openApp(page);
  await startEvent(page, 'Art', 'Week B');
  await named(page, 'Week B', 'radio').click();
  await button(page, 'Save').click();
  await expect.poll(() => datesOf(page, '2027-02-14')).toEqual(['01-13', '01-27', '02-10']);
});

test('chosen weeks, a range and a one-off each happen on their dates', async ({ page }) => {
  await openApp(page, { timetables: [{ name: 'Term', from: '2027-01-04', until: '2027-03-26' }] });
  await startEvent(page, 'Lab', 'Chosen weeks');
  await button(page, 'None').click();
  await expect(shown(page, 'Choose at least one week')).toBeVisible();
  for (const week of [1, 4]) await named(page, `Week ${week}\\s`, 'checkbox').click();
  await button(page, 'Save').click();

  // Week has turned to the next Lab, and a range would start there.
  await button(page, 'Today').click();
  await startEvent(page, 'Choir', 'Between two dates');
  await pickDate(page, 'Last day', '2027-04-02');
  await expect(shown(page, 'Last day is outside the timetable’s term')).toBeVisible();
  await pickDate(page, 'Last day', '2027-01-20');
  await expect(shown(page, /^Overlaps/)).toHaveCount(0);
  await button(page, 'Save').click();

  await startEvent(page, 'Dentist', 'Once');
  await pickDate(page, 'Date', '2027-01-27');
  await expect(shown(page, 'Overlaps Lab (Wed 27 Jan 8:00–9:00)')).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(() => datesOf(page, '2027-12-31'))
    .toEqual(['01-06', '01-13', '01-20', '01-27', '01-27']);
});

test('four nights on and four off are entered from the pattern and the first day', async ({
  page,
}) => {
  await openApp(page);
  await startEvent(page, 'Night', 'Rota');
  await pickDate(page, 'First day', '2027-01-16');
  await fillEvent(page, { start: '22:00', end: '06:00' });
  await expect(button(page, 'Save')).toBeDisabled();
  await named(page, 'Ends next day', 'switch').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => datesOf(page, '2027-01-25'))
    .toEqual(['01-16', '01-17', '01-18', '01-19', '01-24', '01-25']);
  expect((await stored(page)).events[0]).toMatchObject({ startMin: 1320, endMin: 1800 });
});

test('one date is changed from Week, changed again after a restart, and restored', async ({
  page,
}) => {
  await openApp(page, {
    timetables: [{ name: 'Term', events: [lesson('Maths', 4, { location: 'M12' })] }],
  });
  const maths = named(page, 'Maths, Thursday');
  await maths.click();
  await field(page, 'Location').fill('Lab');
  await button(page, 'Save for Thu 14 Jan only').click();
  await expect(maths).toHaveAccessibleName(/Lab/);
  await button(page, 'Next week').click();
  await expect(maths).toHaveAccessibleName(/M12/);

  await page.reload();
  await maths.click();
  await expect(field(page, 'Location')).toHaveValue('Lab');
  await button(page, 'Cancel this lesson').click();
  await expect(page.getByTestId('cancelled-marker')).toBeVisible();
  for (const left of [{ '2027-01-11': { location: 'Lab' } }, undefined]) {
    await maths.click();
    await button(page, 'Restore').click();
    await expect.poll(async () => (await stored(page)).events[0].exceptions).toEqual(left);
  }
});
