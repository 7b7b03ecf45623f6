import { findTable } from '#core';
import { cutPage } from './cutPage.js';
import { lengthOf } from './ocr/reading.js';
import { readLines } from './ocr/readLines.js';
import { findCells } from './picture/cells.js';

// More than any timetable holds; a page of a book would otherwise take a minute.
const MOST = { lines: 450, characters: 3000 };

function withinLimits(lines) {
  let left = MOST.characters;
  return lines.slice(0, MOST.lines).filter(({ ink }) => (left -= lengthOf(ink)) >= 0);
}

/** Reads a decoded picture into its `rows`, `unused`, `warnings`, `periods` and `table`. */
export async function readPicture(source, lang) {
  const page = await cutPage(source);
  const lines = await readLines(withinLimits(page.lines), lang);
  const { rows, unused, warnings, periods, table } = findTable({
    ...findCells({ ...page, lines }),
    toPhoto: page.toPhoto,
    cut: page.lines.slice(lines.length).some(({ stray }) => !stray),
  });
  return { rows, unused, warnings, periods, table };
}
