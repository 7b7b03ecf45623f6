import { lesson } from '../core/reminders/testing/builders.js';
import { field, openApp, openFromMenu, shown } from './support/app.js';
import { accessFaults } from './support/axe.js';
import { expect, test } from './support/test.js';

const thisWeek = (changes) => ({ exceptions: { '2027-01-11': changes } });
const jun = {
  name: 'Jun',
  events: [
    {
      ...lesson('French', 2, '10:05'),
      location: 'F1',
      teacher: 'Mme Roy',
      note: 'Vocabulary test',
    },
    { ...lesson('Maths', 2, '11:10'), location: 'M1', ...thisWeek({ location: 'M4' }) },
    { ...lesson('Art', 2, '13:00'), ...thisWeek({ status: 'cancelled' }) },
    { ...lesson('Music', 3, '8:45'), location: 'Hall' },
  ],
};
const mina = { name: 'Mina', events: [lesson('Swimming', 2, '10:30')] };

async function openAt(page, time, timetables) {
  await page.clock.install({ time: new Date(`2027-01-${time}Z`) });
  await openApp(page, { timetables });
}

test('the line says what is on and what is next, and in the evening tomorrow’s first', async ({
  page,
}) => {
  await openAt(page, '12T10:20', [jun]);
  const line = page.getByTestId('now-and-next');
  await expect(line).toHaveText('French until 10:50 · Next Maths 11:10, M4');
  await page.clock.fastForward('30:00');
  await expect(line).toHaveText('Next Maths 11:10, M4');
  await page.clock.fastForward('01:30:00');
  await expect(line).toHaveText('Tomorrow Music 8:45, Hall');
  await page.clock.fastForward('24:00:00');
  await expect(line).toHaveText('Next French Tue 10:05, F1');
});

test('Today lists every timetable that reminds, with details, changes and gaps', async ({
  page,
}) => {
  await openAt(page, '12T10:20', [jun, mina]);
  const rows = page.getByTestId('agenda-row');
  await page.getByTestId('now-and-next').click();
  await expect(rows).toHaveCount(5);
  await page.getByRole('button', { name: 'Back' }).click();

  await openFromMenu(page, 'Reminders');
  await page.getByRole('switch', { name: /^Mina/ }).click();
  await openFromMenu(page, 'Today');
  await expect(rows).toHaveText([
    '10:0510:50FrenchNowJunF1 · Mme RoyVocabulary test',
    '10:3011:15SwimmingMina',
    'Jun · Free for 20 min',
    '11:1011:55MathsJunRoom changed to M4',
    '13:0013:45ArtJunCancelled',
    '8:459:30MusicJunHall',
  ]);
  expect(await accessFaults(page)).toEqual([]);
  await rows.getByText('Swimming').click();
  await expect(field(page, 'Title')).toHaveValue('Swimming');
});

test('in the evening the day is folded away, and tomorrow comes first', async ({ page }) => {
  await openAt(page, '12T19:00', [jun]);
  await page.getByTestId('now-and-next').click();
  await expect(page.getByText('All done for today')).toBeVisible();
  await expect(page.getByTestId('agenda-row')).toHaveText([/Music/]);
  await page.getByRole('button', { name: /^Show/ }).click();
  await expect(page.getByTestId('agenda-row').first()).toContainText('French');
});

test('a holiday is named, above the first day back', async ({ page }) => {
  const holidays = { h: { name: 'Half-term', from: '2027-01-11', until: '2027-01-22' } };
  await openAt(page, '12T10:20', [{ ...jun, holidays }]);
  await page.getByTestId('now-and-next').getByText('Next French Tue 26 Jan 10:05, F1').click();
  await expect(page.getByText('Half-term').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Tuesday 26 January' })).toBeVisible();
});

test('last night’s shift is told from tonight’s', async ({ page }) => {
  const night = (day) => ({ ...lesson('Night', day, '20:00'), endMin: 1920 });
  await openAt(page, '12T03:00', [{ name: 'Rota', events: [night(1), night(2)] }]);
  await openFromMenu(page, 'Today');
  const nights = page.getByTestId('agenda-row').filter({ hasText: 'Night' });
  await expect(nights.nth(0)).toHaveText('20:008:00NightNowBegan on Monday');
  await expect(nights.nth(1)).toHaveText('20:008:00NightEnds next day');
});

test('after the term, Today and Reminders say why there is nothing', async ({ page, context }) => {
  await context.grantPermissions(['notifications']);
  await openAt(page, '12T10:20', [{ ...jun, until: '2027-01-08' }]);
  await openFromMenu(page, 'Reminders');
  await expect(page.getByText('The last reminder has passed')).toBeVisible();
  await openFromMenu(page, 'Today');
  await expect(shown(page, 'Term ended on Fri 8 Jan')).toBeVisible();
});
