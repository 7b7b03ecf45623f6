import { around, midX, midY, sharedY } from '../geometry.js';
import { median, neighbours, runsOf } from '#core/numbers.js';
import { dayOfHeading } from '../words/days.js';
import { readHeading } from '../words/times.js';
import { lanesOf } from './dayAxis.js';

/** The last five to seven evenly spaced lines of a row, which leaves out a corner heading. */
function evenlySpaced(row) {
  const gaps = neighbours(row).map(([a, b]) => midX(b) - midX(a));
  const even = row.slice(gaps.findLastIndex((gap) => Math.abs(gap / median(gaps) - 1) > 0.15) + 1);
  return even.length >= 5 && even.length <= 8 ? even : null;
}

/**
 * Decorative lettering can defeat OCR on the day headings. A row of short, unsure words above a
 * column of periods or times is then taken to start on Monday, as a `guessed` axis.
 */
export function guessDayAxis(page) {
  const rows = runsOf(
    page.lines.toSorted((a, b) => midY(a) - midY(b)),
    (a, b) => sharedY(a, b) > 0,
  );
  for (const row of rows
    .map((lines) => evenlySpaced(lines.sort((a, b) => a.x0 - b.x0)))
    .filter(Boolean)) {
    const slots = page.lines.filter((line) => {
      const { times, period } = readHeading(line.text);
      return (times.length || period) && line.x0 < row[0].x1 && line.y0 > row[0].y1;
    });
    const headings = row
      .filter((line) => slots.filter((slot) => slot.x1 < line.x0).length >= 4)
      .map((line, index) => ({ ...line, day: index + 1 }));
    const dayLike = headings.filter(
      (line) => line.confidence < 0.9 || dayOfHeading(line) === line.day,
    );
    const short = headings.every(({ text, confidence }) => text.length <= 3 || confidence < 0.9);
    if (headings.length < 5 || headings.length > 7 || dayLike.length < 3 || !short) continue;
    const strip = around(headings);
    return {
      lanes: lanesOf(headings, page),
      top: strip.y1,
      middle: midY(strip),
      score: 0,
      guessed: true,
    };
  }
  return null;
}
