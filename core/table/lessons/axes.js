// When a patch of the page is. An axis has the `periods` of its rows, and gives `whenOf(patch)`.
import { interpolate, median, nearest, neighbours } from '../../numbers.js';
import { height } from '../boxes.js';
import { isNumbered, saysWhen } from '../headings/labels.js';
import { readPeriods } from '../headings/periods.js';
import { readScale } from '../headings/scale.js';

/** Blocks are drawn a little inside their times, so an edge is rounded outwards, to a quarter hour if one is near. */
function roundMinute(minute, outwards) {
  const quarter = Math.round(minute / 15) * 15;
  const beyond = (quarter - minute) * outwards;
  return beyond >= -2 && beyond <= 5 ? quarter : Math.round((minute + outwards) / 5) * 5;
}

/** A scale of hours, on which a block's edges give its times. `null` if it has no times. */
export function rulerAxis(rows, sides, { firstStart, step = 60 }) {
  const scale = readScale(sides);
  // A label sits on its line or under it.
  const points = new Map(
    firstStart === undefined
      ? scale?.marks.map(({ y, minute }) => [nearest(rows, y - scale.pitch / 9), minute])
      : rows.map((y, index) => [y, firstStart + index * step]),
  );
  if (points.size < 2) return null;
  const minuteAt = interpolate([...points]);
  function whenOf({ y0, y1, touching }) {
    const overrun = y1 > 2 * rows.at(-1) - rows.at(-2);
    const start = roundMinute(minuteAt(y0), -1);
    const end = roundMinute(minuteAt(overrun ? rows.at(-1) : y1), touching ? -1 : 1);
    const doubts = [start % 15 > 0 && 'start', (overrun || end - start < 25) && 'end'];
    return { start, end, period: null, doubts: doubts.filter(Boolean) };
  }
  return { whenOf, periods: neighbours(rows).map(([y0, y1]) => whenOf({ y0, y1 })) };
}

// One row that holds a whole day says nothing of when its lessons are.
const UNTIMED = { start: null, end: null, period: null, doubts: [], unreadable: true };

/** Rows with headings. `whenOf` also takes the first and last of them that the patch covers. */
export function periodAxis(steps, table) {
  const periods = readPeriods(steps, table);
  const pitch = median(neighbours(periods).map(([a, b]) => b.start - a.start));
  const chosen = (table.firstPeriod ?? table.firstStart) !== undefined;
  function whenOf(patch, [from, to]) {
    if (periods.length === 1 && periods[0].times.length !== 2 && !chosen) return UNTIMED;
    const all = periods.slice(from, to + 1);
    const headed = all.filter((step) => saysWhen(step) || (step.headed && step.timed));
    const own = headed.length ? headed : all;
    const [first, last] = [own[0], own.at(-1)];
    const numbered = own.filter(isNumbered);
    const stretched = own.length > 1 && last.start !== null ? last.start + pitch : null;
    const overhang = Math.max(all[0].y0 - patch.y0, patch.y1 - all.at(-1).y1);
    const isGuess = (patch.guessed && all.length > 1) || overhang > height(last) / 4;
    return {
      start: first.start,
      end: first.start === null ? null : (last.end ?? stretched),
      period: numbered.length ? [numbered[0].period, numbered.at(-1).lastPeriod] : null,
      doubts: [first.oddStart && 'start', (last.oddEnd || isGuess) && 'end'].filter(Boolean),
      unreadable: first.timed && first.start === null,
      counted: first.counted,
      unheaded: !headed.length,
    };
  }
  return { whenOf, periods };
}
