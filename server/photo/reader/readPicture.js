import { findTable } from '#core';
import { cutPage } from './cutPage.js';
import { readLines } from './ocr/readLines.js';
import { findCells } from './picture/cells.js';

// More than any timetable holds; a page of a book would otherwise take a minute.
const MOST_LINES = 450;

/** Reads a decoded picture into its `rows`, `unused`, `warnings`, `periods` and `table`. */
export async function readPicture(source, lang) {
  const page = await cutPage(source);
  const lines = await readLines(page.lines.slice(0, MOST_LINES), lang);
  const { rows, unused, warnings, periods, table } = findTable({
    ...findCells({ ...page, lines }),
    toPhoto: page.toPhoto,
    cut: page.lines.slice(MOST_LINES).some(({ stray }) => !stray),
  });
  return { rows, unused, warnings, periods, table };
}
