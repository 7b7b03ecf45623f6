import { blocks, button, choose, field, openApp } from './support/app.js';
import { expect, test } from './support/test.js';

const lesson = (title, day, startMin) => ({ title, day, startMin, endMin: startMin + 60 });
const timetable = {
  name: 'Term',
  startHour: 8,
  endHour: 22,
  events: [lesson('Maths', 1, 540), lesson('Art', 2, 540), lesson('PE', 3, 660)],
};

/** A real finger, which the browser would rather take for a scroll. Hours are 60 points high. */
async function fingerOn(page) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  async function slide({ x, y }, [right, down], whileHeld, beforeLifting) {
    await touch('touchStart', { x, y });
    await whileHeld?.();
    for (const part of [0.5, 0.75, 1])
      await touch('touchMove', { x: x + right * part, y: y + down * part });
    await beforeLifting?.();
    await touch('touchEnd');
  }
  async function drag(name, distance, fromTop = 10) {
    await expect(page.getByTestId('drag-preview')).toHaveCount(0);
    await button(page, name).click({ trial: true });
    const { x, y } = await button(page, name).boundingBox();
    await slide({ x: x + 30, y: y + fromTop }, distance, () =>
      page.getByTestId('drag-preview').waitFor(),
    );
  }
  return { slide, drag };
}

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-01-04T08:00' });
  await openApp(page, { timetables: [timetable] });
});

test('a held block moves for one date, stretches for every week, and is undone', async ({
  page,
}) => {
  const { drag } = await fingerOn(page);
  await drag('Maths, Monday 9:00–10:00', [80, 91]);
  await choose(page, 'Only Mon 4 Jan');
  await expect(button(page, 'Maths, Tuesday 10:30–11:30, Changed')).toBeVisible();

  await drag('PE, Wednesday 11:00–12:00', [0, 46], 54);
  await choose(page, 'Every Wednesday');
  await button(page, 'Next week').click();
  await expect(button(page, 'Maths, Monday 9:00–10:00')).toBeVisible();
  await expect(button(page, 'PE, Wednesday 11:00–12:45')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'PE, Wednesday 11:00–12:00')).toBeVisible();
});

test('a block that is only held stays, and the grid then scrolls and takes taps', async ({
  page,
}) => {
  const { drag, slide } = await fingerOn(page);
  await drag('Art, Tuesday 9:00–10:00', [0, 2]);
  await expect(page.getByTestId('drag-preview')).toHaveCount(0);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const top = async () => (await blocks(page).last().boundingBox()).y;
  const before = await top();
  await slide({ x: 200, y: 650 }, [0, -100]);
  await expect.poll(top).toBeLessThan(before);
  await blocks(page).last().click();
  await expect(field(page, 'Title')).toHaveValue('PE');
});

test('a block that is held at the edge scrolls the grid, down to the last hour', async ({
  page,
}) => {
  const { slide } = await fingerOn(page);
  const preview = page.getByTestId('drag-preview');
  const { x, y } = await button(page, 'Maths, Monday 9:00–10:00').boundingBox();
  await slide(
    { x: x + 30, y: y + 10 },
    [0, 825 - y],
    () => preview.waitFor(),
    () => expect(preview.getByText('21:00–22:00')).toBeInViewport(),
  );
  await choose(page, 'Every Monday');
  await expect(button(page, 'Maths, Monday 21:00–22:00')).toBeInViewport();
});
