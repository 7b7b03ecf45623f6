import sharp from 'sharp';
import { toClockText } from '#core';
import { button } from './app.js';
import { readPhoto } from './photo.js';

const SUBJECTS = ['Maths', 'English', 'Science', 'History', 'Art', 'French', 'Music'];
const STARTS = [540, 595, 650, 705, 805, 860, 915];
const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'];
const SIZE = { width: 1500, height: 1200 };

/** Five days of seven lessons, each subject once a day, as the rows of a perfect read. */
export const schoolRows = (subjects = SUBJECTS) =>
  DAYS.flatMap((_, column) =>
    STARTS.map((start, line) => {
      const title = subjects[(line + column * 3) % subjects.length];
      return {
        title,
        location: '',
        day: column + 1,
        start: toClockText(start),
        end: toClockText(start + 45),
        error: null,
        period: [line + 1, line + 1],
        raw: title,
        box: [(column + 1) / 6, (line + 1) / 8, 1 / 6, 1 / 8],
        doubts: [],
      };
    }),
  );

function cell([x, y, w, h], text, fill) {
  const { width, height } = SIZE;
  return `<rect x="${x * width}" y="${y * height}" width="${w * width}" height="${h * height}"
    fill="${fill}" stroke="#555" stroke-width="2" />
    <text x="${(x + w / 2) * width}" y="${(y + h / 2) * height + 16}">${text}</text>`;
}

/** The printed sheet that `rows` were read from. */
export function sheetPicture(rows = schoolRows()) {
  const cells = [
    cell([0, 0, 1, 1], '', '#dfe6ea'),
    ...DAYS.map((day, at) => cell([(at + 1) / 6, 0, 1 / 6, 1 / 8], day, '#dfe6ea')),
    ...STARTS.map((start, at) =>
      cell([0, (at + 1) / 8, 1 / 6, 1 / 8], toClockText(start), '#dfe6ea'),
    ),
    ...rows.map(({ box, title }) => cell(box, title, '#faf7ef')),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE.width}" height="${SIZE.height}"
    font-family="serif" font-size="52" text-anchor="middle" fill="#222">${cells.join('')}</svg>`;
  return sharp(Buffer.from(svg));
}

export const answerReadWith = (page, rows, reply) =>
  page.route(
    '**/import/photo',
    (route) => route.fulfill({ json: { rows, ...reply, used: 1, limit: 5 } }),
    {
      times: 1,
    },
  );

/** From an empty Week to Import preview, with the reader answering `rows` and any more of `reply`. */
export async function previewRows(page, rows, reply) {
  await answerReadWith(page, rows, reply);
  await button(page, 'Photo').click();
  await readPhoto(page, await sheetPicture().png().toBuffer());
  await page.getByTestId('preview-rows').waitFor();
}

/** `schoolRows` with `changes` made to some of them. */
export const changing = (isChanged, changes) =>
  schoolRows().map((row) => (isChanged(row) ? { ...row, ...changes } : row));

export const rowList = (page) => page.getByTestId('preview-rows');
export const summary = (page) => page.getByRole('status').filter({ hasText: 'ready' });
export const sheet = (page) => page.getByRole('dialog');
