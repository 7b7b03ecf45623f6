import { lesson } from '../core/reminders/testing/builders.js';
import { addEvent, openApp, openFromMenu } from './support/app.js';
import { accessFaults } from './support/axe.js';
import { expect, test } from './support/test.js';

const monday = [9, 10, 11, 12, 13, 14].map((hour) => lesson(`Class ${hour}`, 1, `${hour}:00`));

test('the preview follows an edit, and turns from Sunday into Monday', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-10T23:50Z') });
  await openApp(page, { timetables: [{ name: 'Term', events: monday }] });
  await addEvent(page, { title: 'Swim', days: ['Monday'], start: '07:00', end: '08:00' });
  await openFromMenu(page, 'Widgets');
  const [small, medium] = ['small', 'medium'].map((size) => page.getByTestId(`${size}-widget`));
  await expect(small).toHaveText(/^NextMon 7:00.*Swim$/);
  await expect(medium).toHaveText(/^Nothing todayMonday\+4 more\s7:00.*Swim/);

  await page.clock.fastForward('11:00');
  await expect(small).toHaveText(/^Next7:00.*Swim$/);
  await expect(medium).toHaveText(/^Monday\+3 more\s7:00.*Swim.*Class 11$/);
  expect(await accessFaults(page)).toEqual([]);
});

test('a long room takes the space that a short title leaves', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-11T07:00Z') });
  const location = 'Engineering Building 2, Lab 14';
  await openApp(page, {
    timetables: [{ name: 'Term', events: [{ ...lesson('Art', 1, '9:00'), location }] }],
  });
  await openFromMenu(page, 'Widgets');
  for (const size of ['small', 'medium']) {
    const room = page.getByTestId(`${size}-widget`).getByText(location);
    const isCut = (text) =>
      text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight;
    expect(await room.evaluate(isCut)).toBe(false);
  }
});
