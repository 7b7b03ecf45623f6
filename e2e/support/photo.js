import sharp from 'sharp';
import { button } from './app.js';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'];
const SUBJECTS = ['Maths', 'English', 'Science', 'History', 'Art', 'Music', 'PE'];

const cell = (column, row, text, fill = 'white') => `
  <rect x="${column * 200}" y="${row * 160}" width="200" height="160" fill="${fill}" stroke="black" />
  <text x="${column * 200 + 100}" y="${row * 160 + 90}" text-anchor="middle">${text}</text>`;

/** A 1200 × 800 timetable with a red top left cell, as a sharp image. */
export function timetablePicture() {
  const lessons = [9, 10, 11, 12].flatMap((hour, index) => [
    cell(0, index + 1, `${hour}:00-${hour}:50`),
    ...DAYS.map((_, day) =>
      cell(day + 1, index + 1, SUBJECTS[(day * 2 + index) % SUBJECTS.length]),
    ),
  ]);
  const header = DAYS.map((name, day) => cell(day + 1, 0, name, '#eee'));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" font-size="30"
    font-family="sans-serif">${[cell(0, 0, '', 'red'), ...header, ...lessons].join('')}</svg>`;
  return sharp(Buffer.from(svg));
}

/** On the Photo import screen. `file` is a path, or a Buffer that holds a picture. */
export async function choosePicture(page, file, label = 'Choose a picture') {
  file ??= await timetablePicture().png().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  const named = { name: 'timetable.jpg', mimeType: 'image/jpeg', buffer: file };
  await (await chooser).setFiles(Buffer.isBuffer(file) ? named : file);
}

export async function readPhoto(page, file) {
  await choosePicture(page, file);
  await button(page, 'Read timetable').click();
}
