import { readFileSync } from 'node:fs';
import { LIMITS } from '#core';
import {
  blocks,
  button,
  choose,
  lessonsOf,
  openApp,
  openFromMenu,
  pickFile,
  sample,
  samplePath,
  storedTimetables,
} from './support/app.js';
import { expect, test } from './support/test.js';

const idsOf = ({ id, events }) => [id, ...events.flatMap((event) => [event.id, event.seriesId])];
const fileOf = (content) => ({
  name: 'week.json',
  mimeType: 'application/json',
  buffer: Buffer.from(content),
});

async function download(page, start) {
  const [file] = await Promise.all([page.waitForEvent('download'), start()]);
  return file.path();
}

async function importAndSave(page, file, count) {
  await pickFile(page, file);
  await button(page, 'Save').click();
  await expect(page.getByText(`${count} added`, { exact: true })).toBeVisible();
  await page.reload();
}

test('acceptance 7: export, delete and import gives the same events with new ids', async ({
  page,
}) => {
  const events = sample('edges').events.slice(-5);
  events[2].title = '수학 音楽 🎻';
  const [before] = await openApp(page, { timetables: [{ name: 'Term', events }] });
  await openFromMenu(page, 'Timetables');
  await button(page, 'More for Term').click();
  const file = await download(page, () => choose(page, 'Export as file'));
  await button(page, 'More for Term').click();
  await choose(page, 'Delete');
  await choose(page, 'Delete');
  await expect.poll(() => storedTimetables(page)).toEqual([]);

  await importAndSave(page, file, 5);
  await expect(blocks(page)).toHaveCount(5);
  const [after] = await storedTimetables(page);
  expect(after.name).toBe('Term');
  expect(lessonsOf(after)).toEqual(lessonsOf(before));
  expect(idsOf(after).filter((id) => idsOf(before).includes(id))).toEqual([]);
});

test('Export all holds every timetable', async ({ page }) => {
  const stored = await openApp(page, { timetables: [sample('edges'), sample('school-ko-60')] });
  await openFromMenu(page, 'Settings');
  const file = await download(page, () =>
    page.getByRole('button', { name: /^Export all/ }).click(),
  );
  expect(JSON.parse(readFileSync(file, 'utf8')).timetables).toEqual(
    stored.map((each) => ({ ...each, shareKey: expect.any(String), share: expect.any(Object) })),
  );
});

for (const name of ['edges', 'school-en-35', 'school-ko-60', 'university-ja-15']) {
  test(`the sample ${name} imports whole, also as Windows saves it`, async ({ page }) => {
    const text = readFileSync(samplePath(name), 'utf8');
    const expected = sample(name);
    await openApp(page);
    await openFromMenu(page, 'Timetables');
    await importAndSave(
      page,
      fileOf(`\ufeff${text.replaceAll('\n', '\r\n')}`),
      expected.events.length,
    );
    expect((await storedTimetables(page)).map(lessonsOf)).toEqual([lessonsOf(expected)]);
  });
}

test('a bad file is refused in words, and changes nothing', async ({ page }) => {
  const events = [{ title: 'Math', day: 2, startMin: 600, endMin: 540 }];
  const backwards = JSON.stringify({ format: 'timetable-v1', timetables: [{ name: 'T', events }] });
  const stored = await openApp(page, { timetables: [sample('university-ja-15')] });
  await openFromMenu(page, 'Timetables');
  for (const [content, words] of [
    [backwards, 'Math, Tuesday: End must be after start'],
    [backwards.slice(0, -9), 'cut short'],
    [Buffer.from(`\ufeff${backwards}`, 'utf16le'), 'not UTF-8'],
    ['{"format":"timetable-v3"}', 'newer version'],
    ['[]', 'not a timetable exported by this app'],
    [' '.repeat(LIMITS.fileBytes + 1), 'larger than 5 MB'],
  ]) {
    await pickFile(page, fileOf(content));
    await expect(page.getByRole('alert')).toContainText(words);
  }
  expect(await storedTimetables(page)).toEqual(stored);
});
