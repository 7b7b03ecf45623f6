// Each repair is made twice, with its tool and row by row, and must save the same week both ways.
// A tap or a filled field is one input; scrolling is none. The counts include Save.
import { parseTime, toClockText } from '#core';
import { button, field, openApp, storedTimetables } from './support/app.js';
import { previewRows, schoolRows } from './support/draft.js';
import { expect, test } from './support/test.js';

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
const truth = schoolRows();
const asNight = (time) => toClockText(parseTime(time) - 720);

const CASES = {
  'a clean read': { misread: (row) => row, byRow: 1, byTool: 1, repair: () => {} },
  '35 lessons with periods only': {
    misread: (row) => ({ ...row, start: null, end: null }),
    byRow: 141,
    byTool: 5,
    async repair({ page, tap, fill }) {
      await tap(button(page, 'Set bell times'));
      await tap(page.getByRole('radio', { name: 'Korean middle school' }));
      await fill('Lunch (min)', '55');
      await tap(button(page, 'Use these times'));
    },
  },
  'a subject misread in 5 places': {
    misread: (row) => (row.title === 'Maths' ? { ...row, title: 'Wattis' } : row),
    byRow: 16,
    byTool: 3 + 1,
    async repair({ page, tap, fill }) {
      await tap(page.getByRole('button', { name: /^Rename Wattis/ }));
      await fill('Title', 'Maths');
      await tap(button(page, 'Done'));
    },
  },
  'an afternoon read as morning': {
    misread: (row) =>
      row.period[0] > 4 ? { ...row, start: asNight(row.start), end: asNight(row.end) } : row,
    byRow: 61,
    byTool: 1 + 1,
    repair: ({ page, tap }) => tap(button(page, 'Move to the afternoon')),
  },
};

async function repairRowByRow({ page, tap, fill }, read) {
  await page.getByRole('tab', { name: 'List only' }).click();
  for (const subject of new Set(read.map(({ title }) => title))) {
    for (const [at, row] of read.entries()) {
      const right = truth[at];
      if (row.title !== subject || (row.title === right.title && row.start === right.start))
        continue;
      await tap(
        page.getByRole('button', {
          name: new RegExp(`^Edit ${subject}, ${DAY_NAMES[row.day - 1]}`),
        }),
      );
      if (row.title === right.title) {
        await fill('Start', right.start);
        await fill('End', right.end);
      } else {
        await fill('Title', right.title);
        // An editor with no such offer would not need this tap, so it is not counted.
        if (await page.getByRole('switch').count()) await page.getByRole('switch').uncheck();
      }
      await tap(button(page, 'Close'));
    }
  }
}

async function countInputs(page, read, repair) {
  await openApp(page);
  await previewRows(page, read);
  let inputs = 0;
  const tap = (control) => control.click().then(() => inputs++);
  const fill = (label, text) =>
    field(page, label)
      .fill(text)
      .then(() => inputs++);
  await repair({ page, tap, fill }, read);
  await tap(button(page, 'Save'));

  await expect(page.getByText('35 added', { exact: true })).toBeVisible();
  const [{ events }] = await storedTimetables(page);
  const saved = events.map((e) => [e.title, e.day, toClockText(e.startMin), toClockText(e.endMin)]);
  expect(saved).toEqual(truth.map(({ title, day, start, end }) => [title, day, start, end]));
  return inputs;
}

for (const [name, { misread, repair, byTool, byRow }] of Object.entries(CASES)) {
  test(`${name}: ${byTool} with the tools, counting Save`, async ({ page }) => {
    expect(await countInputs(page, truth.map(misread), repair)).toBe(byTool);
  });
  if (byRow === byTool) continue;
  test(`${name}: ${byRow} row by row, counting Save`, async ({ page }) => {
    expect(await countInputs(page, truth.map(misread), repairRowByRow)).toBe(byRow);
  });
}
