import {
  blocks,
  button,
  choose,
  field,
  fillEvent,
  openApp,
  openFromAddMenu,
  sample,
} from './support/app.js';
import { tapDate } from './support/dates.js';
import { expect, test } from './support/test.js';

const lesson = (title, day, fields) => ({ title, day, startMin: 540, endMin: 600, ...fields });
const term = {
  name: 'Spring',
  from: '2027-01-04',
  until: '2027-03-26',
  holidays: { h: { name: 'Half-term', from: '2027-01-18', until: '2027-01-22' } },
  rotation: { weeks: 2, start: '2027-01-04', skipsHolidays: true },
  events: [
    lesson('Maths', 1, { exceptions: { '2027-01-11': { status: 'cancelled' } } }),
    lesson('Art', 2, { weeks: [1] }),
    lesson('Music', 2, { weeks: [2] }),
    lesson('PE', 3, { exceptions: { '2027-01-11': { date: '2027-01-14', location: 'Pool' } } }),
  ],
};

const titles = (page) => blocks(page).getByTestId('block-title');
const letter = (page) => page.getByTestId('week-letter');
const weekTitle = (page) => page.getByRole('button', { name: /Go to a date$/ });

async function openOn(page, time, timetables) {
  await page.clock.install({ time });
  return openApp(page, { timetables });
}

test('each week has its dates, number, letter, changes and holidays', async ({ page }) => {
  await openOn(page, '2027-01-06T08:00', [term]);
  await expect(weekTitle(page)).toHaveText('4–10 JanWeek 1');
  await expect(letter(page)).toHaveText('A');
  await expect(titles(page)).toHaveText(['Maths', 'Art', 'PE']);

  await button(page, 'Next week').click();
  await expect(weekTitle(page)).toHaveText('11–17 JanWeek 2');
  await expect(letter(page)).toHaveText('B');
  await expect(titles(page)).toHaveText(['Maths', 'Music', 'PE']);
  await expect(titles(page).first()).toHaveCSS('text-decoration-line', 'line-through');
  const moved = button(page, 'PE, Thursday 9:00–10:00, Pool, Changed');
  await expect(moved.getByTestId('changed-marker')).toBeVisible();

  await button(page, 'Next week').click();
  await expect(page.getByText('Half-term')).toBeVisible();
  await expect(page.getByTestId('day-off')).toHaveCount(5);
  await expect(blocks(page)).toHaveCount(0);

  await button(page, 'Next week').click();
  await expect(weekTitle(page)).toHaveText('25–31 JanWeek 4');
  await expect(letter(page)).toHaveText('A');
  await button(page, 'Today').click();
  await expect(button(page, 'Wednesday 6 January, today')).toBeVisible();
});

test('a swipe turns the week or the day, and opens nothing that it began on', async ({ page }) => {
  await openOn(page, '2027-01-06T08:00', [term]);
  async function swipeLeft() {
    const { x, y, width } = await blocks(page).last().boundingBox();
    await page.mouse.move(x + width - 10, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + width - 150, y + 20, { steps: 5 });
    await page.mouse.up();
  }
  await swipeLeft();
  await expect(weekTitle(page)).toHaveText(/^11–17 Jan/);
  await button(page, 'Monday 11 January').click();
  await expect(titles(page)).toHaveText(['Maths']);
  await expect.poll(async () => (await blocks(page).boundingBox()).x).toBeLessThan(40);
  await swipeLeft();
  await expect(titles(page)).toHaveText(['Music']);
  await expect(field(page, 'Title')).toHaveCount(0);
});

test('a wrong letter is corrected from the grid, for every week', async ({ page }) => {
  await openOn(page, '2027-01-06T08:00', [term]);
  await letter(page).click();
  await choose(page, 'Week B');
  await expect(titles(page)).toHaveText(['Maths', 'Music', 'PE']);
  await button(page, 'Next week').click();
  await expect(letter(page)).toHaveText('A');
});

test('a date is jumped to from the calendar', async ({ page }) => {
  await openOn(page, '2027-01-06T08:00', [term]);
  await weekTitle(page).click();
  await tapDate(page, '2027-01-27');
  await expect(weekTitle(page)).toHaveText(/^25–31 Jan/);
});

test('a week before the term says so, and offers the first lessons', async ({ page }) => {
  await openOn(page, '2026-12-09T08:00', [term]);
  await expect(page.getByText('Term starts on Mon 4 Jan')).toBeVisible();
  await button(page, 'First lessons').click();
  await expect(titles(page)).toHaveText(['Maths', 'Art', 'PE']);
});

test('after the term, Week offers its last lessons and the next timetable', async ({ page }) => {
  const summer = { name: 'Summer', from: '2027-04-12', events: [lesson('Cricket', 1)] };
  await openOn(page, '2027-04-13T08:00', [term, summer]);
  await button(page, 'Last lessons').click();
  await expect(weekTitle(page)).toHaveText(/^22–28 Mar/);
  await button(page, 'Today').click();
  await button(page, 'Switch to “Summer”').click();
  await expect(titles(page)).toHaveText(['Cricket']);
});

test('the day after a term that has no next, Week offers to create one', async ({ page }) => {
  await openOn(page, '2027-03-27T08:00', [term]);
  await button(page, 'Create timetable').click();
  await expect(field(page, 'Name')).toHaveValue('');
});

test('a lesson that is saved for the other week is shown there', async ({ page }) => {
  await openOn(page, '2027-01-06T08:00', [term]);
  await openFromAddMenu(page, 'New event');
  await fillEvent(page, { title: 'Drama', days: ['Friday'] });
  await page.getByRole('button', { name: /^Repeats/ }).click();
  await choose(page, 'Week B');
  await button(page, 'Save').click();
  await expect(letter(page)).toHaveText('B');
  await expect(titles(page).last()).toHaveText('Drama');
});

test('a Sunday night is drawn on into the next week, and both parts open it', async ({ page }) => {
  const night = lesson('Night', 7, { date: '2027-01-10', startMin: 1320, endMin: 1800 });
  await openOn(page, '2027-01-06T08:00', [{ name: 'Rota', events: [night] }]);
  await expect(blocks(page)).toHaveAccessibleName('Night, Sunday 22:00–6:00');
  await button(page, 'Next week').click();
  await expect(blocks(page)).toHaveAccessibleName('Night, Sunday 22:00–6:00, after midnight');
  await blocks(page).click();
  await expect(field(page, 'Start')).toHaveValue('22:00');
});

test('Week left open overnight moves on to the new week', async ({ page }) => {
  await openOn(page, '2027-01-10T23:59', [sample('school-ko-60')]);
  await expect(weekTitle(page)).toHaveText('4–10 Jan');
  await page.clock.fastForward('02:00');
  await expect(weekTitle(page)).toHaveText('11–17 Jan');
});
