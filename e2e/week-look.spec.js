import { COLOR_PALETTES } from '#core';
import { blocks, button, choose, openApp, sample, storedTimetables } from './support/app.js';
import { expect, test } from './support/test.js';

/** Runs in the page. What is wrong with the words of each block. */
function textFaults(nodes) {
  const bare = (text) => text.replace(/[\s-]/g, '');
  return nodes.flatMap((block) => {
    const title = block.querySelector('[data-testid=block-title]');
    const [frame, text, own] = [block, title.parentElement, title].map((node) =>
      node.getBoundingClientRect(),
    );
    const hasSpareLine =
      frame.bottom - text.bottom >= parseFloat(getComputedStyle(title).lineHeight);
    const isWhole = bare(block.ariaLabel).startsWith(`${bare(title.textContent)},`);
    return [
      !isWhole && 'cut',
      own.bottom > text.bottom + 2 && 'clamped',
      title.parentElement.scrollHeight > text.height + 2 && hasSpareLine && 'height unused',
      (text.bottom > frame.bottom + 1 || own.right > frame.right) && 'sliced',
    ]
      .filter(Boolean)
      .map((fault) => `${block.ariaLabel}: ${fault}`);
  });
}

for (const [name, locale] of [
  ['school-en-35', 'en-GB'],
  ['school-ko-60', 'ko-KR'],
  ['university-ja-15', 'ja-JP'],
]) {
  test.describe(name, () => {
    test.use({ locale });

    test('with seven days, no title is cut or sliced, and all have one size', async ({ page }) => {
      await openApp(page, { timetables: [{ ...sample(name), hideWeekend: false }] });
      for (const width of [390, 360, 320]) {
        await page.setViewportSize({ width, height: 844 });
        await expect
          .poll(async () => {
            const { x, width: last } = await page.getByTestId('day-slots-7').boundingBox();
            return Math.round(width - x - last);
          })
          .toBe(5);
        expect(await blocks(page).evaluateAll(textFaults), `${width} points`).toEqual([]);
        const sizes = await page
          .getByTestId('block-title')
          .evaluateAll((titles) =>
            titles.map((title) => parseFloat(getComputedStyle(title).fontSize)),
          );
        expect(new Set(sizes).size).toBe(1);
        expect(sizes[0]).toBeGreaterThanOrEqual(width === 320 && name === 'school-ko-60' ? 10 : 11);
      }
    });
  });
}

const lesson = (title, fields) => ({ title, day: 3, startMin: 540, endMin: 600, ...fields });

test('blocks too small to read say how to open their day, which has the details', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-01-06T08:00' });
  const details = { location: 'Lab 3', teacher: 'Ms Patel', note: 'Bring goggles' };
  const others = ['Art', 'Drama', 'Music', 'PE'].map((title) => lesson(title, { day: 2 }));
  await openApp(page, {
    timetables: [{ name: 'Options', events: [lesson('Chemistry', details), ...others] }],
  });
  await expect(page.getByText('Tap a date to open that day')).toBeVisible();
  await expect(page.getByTestId('note-marker')).toHaveCount(1);
  await button(page, 'Show one day').click();
  await expect(blocks(page)).toHaveText('Chemistry 9:00–10:00 · Lab 3 · Ms Patel Bring goggles');
});

test('a long block keeps its title in view', async ({ page }) => {
  await page.clock.install({ time: '2027-01-06T17:00' });
  const events = [
    lesson('Art', { day: 1, startMin: 360, endMin: 420 }),
    lesson('PE', { day: 2 }),
    lesson('Work', { startMin: 360, endMin: 1320 }),
  ];
  await openApp(page, { timetables: [{ name: 'Job', events }] });
  await expect(blocks(page).first()).not.toBeInViewport();
  await expect(page.getByText('Work', { exact: true })).toBeInViewport({ ratio: 1 });
});

test('the empty state leaves the grid free to tap', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('day-slots-4').tap();
  await expect(page.getByRole('checkbox', { name: 'Thursday' })).toBeChecked();
});

test('one tap recolours a timetable, and Undo brings its own colours back', async ({ page }) => {
  const colors = async () => (await storedTimetables(page))[0].events.map(({ color }) => color);
  await openApp(page, { timetables: [sample('school-en-35')] });
  const before = await colors();
  await page.getByRole('button', { name: /Switch timetable/ }).click();
  await choose(page, 'Change colours');
  await choose(page, 'Deep');
  await expect
    .poll(async () => new Set(await colors()))
    .toEqual(new Set(Object.values(COLOR_PALETTES.deep)));
  await button(page, 'Undo').click();
  await expect.poll(colors).toEqual(before);
});
