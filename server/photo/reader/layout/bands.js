import { groupBy, isBreakTitle } from '#core';
import { around, height, midY, sharedY } from '../geometry.js';
import { best, interpolate, longestChain, median, neighbours, runsOf } from '#core/numbers.js';
import { readHeading } from '../words/times.js';
import { says } from './gutter.js';
import { inReadingOrder } from './reading.js';
import { wallAfter, wallBefore, wallsAlong } from '../walls.js';

const timeCount = (labels) => labels.flatMap(({ times }) => times).length;

/** Without lines between them, headings part where a period recurs or the times are complete. */
function unruledGroups(labels) {
  const rows = runsOf(labels, (a, b) => sharedY(a, b) > 0);
  const isNumbered = (row) => row.some(({ period }) => period !== null);
  const numbered = rows.filter(isNumbered);
  if (numbered.length <= 1 && timeCount(labels) <= 2) return [labels];
  const at = (row) => midY(around(row));
  if (numbered.length > 1) {
    const owner = (row) =>
      isNumbered(rows[0])
        ? numbered.findLast((other) => at(other) <= at(row))
        : best(numbered, (other) => -Math.abs(at(other) - at(row)));
    const pitch = median(neighbours(numbered).map(([a, b]) => at(b) - at(a)));
    const groupOf = (row) => (Math.abs(at(owner(row)) - at(row)) < pitch * 0.7 ? owner(row) : row);
    return [...groupBy(rows, groupOf).values()].map((group) => group.flat());
  }
  const gaps = neighbours(rows).map(([a, b]) => at(b) - at(a));
  const paired = (a, b, group) => {
    const index = rows.indexOf(a);
    const closer = gaps[index] < (gaps[index + 1] ?? gaps[index - 1]) * 0.8;
    return timeCount([...group.flat(), ...b]) <= 2 && (closer || /^[~-]/.test(b[0].text));
  };
  return runsOf(rows, paired).map((group) => group.flat());
}

function groupLabels(labels, walls) {
  const groups = [...groupBy(labels, (label) => wallBefore(walls, midY(label))).values()].flatMap(
    unruledGroups,
  );
  const count = (times) => groups.filter((group) => timeCount(group) === times).length;
  // Among headings of one time each, a pair is two headings whose line was too faint to see.
  const isPair = (group) =>
    group.length === 2 && group.every(({ times }) => times.length === 1) && sharedY(...group) < 0;
  return groups.flatMap((group) =>
    isPair(group) && count(1) > count(2) * 2 ? group.map((label) => [label]) : [group],
  );
}

function bandOf(labels, all) {
  const box = around(labels);
  const lines = all.filter((line) => labels.includes(line) || sharedY(line, box) > 0);
  const ordered = inReadingOrder(lines).flat();
  const times = ordered.flatMap((line) => line.times);
  const joined = readHeading(
    ordered
      .filter(({ bare }) => !bare)
      .map(({ text }) => text)
      .join(' '),
  );
  const numbers = labels.filter(({ period }) => period !== null);
  return {
    y: midY(box),
    reach: height(box) * 0.4,
    text: ordered.map(({ text }) => text).join(' '),
    times:
      joined.times.length > times.length ||
      (joined.times.length === times.length &&
        joined.times.some(({ fixed }, i) => fixed !== times[i].fixed))
        ? joined.times
        : times,
    period:
      best(numbers, ({ bare, confidence }) => confidence - Number(bare))?.period ?? joined.period,
    confidence: Math.min(
      1,
      ...labels.filter((label) => label.times.length).map(({ confidence }) => confidence),
    ),
  };
}

/** Periods count up one by one, so misread numbers are dropped and the missing ones restored. */
function numbered(bands, { top, spots }) {
  const read = longestChain(
    bands.filter(({ period }) => period !== null && period <= 16),
    (a, b) => b.period > a.period && b.period - a.period <= 4,
  );
  const result = bands
    .map((band) => (read.length > 1 && read.includes(band) ? band : { ...band, period: null }))
    .filter(says);
  if (read.length < 2) return result;
  const placeOf = interpolate(read.map(({ period, y }) => [period, y]));
  const pitch = median(neighbours(read).map(([a, b]) => (b.y - a.y) / (b.period - a.period)));
  for (let period = 1; period <= 16; period++) {
    if (read.some((band) => band.period === period)) continue;
    const y = placeOf(period);
    const nearest = (list) =>
      best(
        list.filter((item) => Math.abs(item.y - y) < pitch * 0.55),
        (item) => -Math.abs(item.y - y),
      );
    const timed = nearest(
      result.filter((band) => band.period === null && !isBreakTitle(band.text)),
    );
    const spot = nearest(spots);
    const beyond = period > read.at(-1).period;
    if (timed) timed.period = period;
    else if (beyond && (!spot || timeCount(result) >= read.length)) break;
    else if (y > top) result.push({ y: spot?.y ?? y, text: '', times: [], period, confidence: 1 });
  }
  return result.sort((a, b) => a.y - b.y);
}

/** Gives each band its `y0` and `y1`: the lines round its heading, or halfway to its neighbours. */
export function withExtents(bands, walls) {
  const pitch = median(neighbours(bands).map(([a, b]) => b.y - a.y)) ?? Infinity;
  return bands.map((band, index) => {
    const reach = (other, wall, sign) => {
      const room = other ? Math.abs(other.y - band.y) : pitch * 1.5;
      const ruled = wall && Math.abs(wall.at - band.y) < room;
      return ruled ? wall.at : band.y + (sign * Math.min(room, pitch * (other ? 1.3 : 1))) / 2;
    };
    return {
      ...band,
      y0: reach(bands[index - 1], wallBefore(walls, band.y - (band.reach ?? 0)), -1),
      y1: reach(bands[index + 1], wallAfter(walls, band.y + (band.reach ?? 0)), 1),
    };
  });
}

/** The rows of a table, from the headings beside them: each with its `period` and printed `times`. */
export function findBands(page, axis, gutter, laneWalls) {
  const labels = gutter.filter(says).sort((a, b) => midY(a) - midY(b));
  if (labels.length < 2 && timeCount(labels) < 2) return [];
  const { x0, x1 } = around(labels);
  const own = wallsAlong(page.rules.horizontal, x0, x1);
  const ruled = own.filter(({ at }) => at > axis.top).length > 2;
  const walls = ruled ? own : laneWalls;
  const counted = labels.filter(({ period }) => period !== null).length > 2;
  const bands = groupLabels(labels, ruled || !counted ? walls : [])
    .map((group) => bandOf(group, gutter))
    .sort((a, b) => a.y - b.y);
  const isFree = (line) =>
    bands.every((band) => band.period === null || Math.abs(band.y - midY(line)) > band.reach + 4);
  const spots = gutter
    .filter(isFree)
    .filter((line) => line.x1 > x0 && line.x0 < x1 && !isBreakTitle(line.text))
    .filter(
      ({ text, confidence }) =>
        text.length <= 1 || (text.length <= 4 && (confidence < 0.8 || /^\d/.test(text))),
    )
    .map((line) => ({ y: midY(line) }));
  return withExtents(numbered(bands, { top: axis.top, spots }), walls);
}
