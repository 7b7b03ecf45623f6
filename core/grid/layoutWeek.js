import { groupBy, pick } from '../collections.js';
import { addDays, isInRange, weekdayOn } from '../dates/days.js';
import { dayPartsBetween } from '../dates/occurrences.js';
import { holidayOn } from '../dates/term.js';
import { layoutDay } from '../timetable/overlap.js';
import { MINUTES_PER_DAY, shownHours } from '../timetable/week.js';
import { listPeriods } from '../timetable/periods.js';
import { axisRows } from './axis.js';
import { fitBlockText, titleSizeFor } from './blockText.js';
import { dayWidths } from './dayWidths.js';
import { createTimeScale } from './timeScale.js';

/**
 * An occurrence, or the part of a night on one side of midnight, as it is drawn. It holds only
 * numbers, text and flags, so that two can be compared to see whether it needs drawing again. It
 * also has the occurrence's `DRAWN_FIELDS`, and what `fitBlockText` returns.
 * @typedef {object} Block
 * @property {string} name Tells it from the others of its day, and is the same in every week.
 * @property {number} top With `left`, `width` and `height`: points within its column.
 * @property {number} inset Where its text starts from the left, and `insetTop` from the top.
 * @property {boolean} overlaps
 * @property {boolean} startsEarlier It is the morning of a night.
 * @property {boolean} endsLater It is the evening of a night.
 */

const DRAWN_FIELDS = `id title location teacher note color day startMin endMin reminderMode
  cancelled changed`.split(/\s+/);
const EMPTY_HOURS = { startHour: 9, endHour: 15 };
const SHORTEST_BLOCK = 25;
const BLOCK_GAP = 1.5;
export const OVERLAP_EDGE = 4;
/** From this width a block has padding to spare, and room for its times and note. */
const ROOMY_WIDTH = 110;
const ROOMY_HEIGHT = 60;
const SMALL_PHONE_GRID = 300;
const NARROW_TEXT_SCALE = 1.3;
const TEXT_MARGIN = 3;

const paddingFor = (width) => (width >= ROOMY_WIDTH ? 8 : width >= 66 ? 3.5 : width >= 36 ? 2 : 1);

/** The dates of the week that holds `date`, for `days` as `shownDays` lists them. */
export function datesOfWeek(date, days) {
  const intoWeek = (day) => (day - days[0] + 7) % 7;
  return days.map((day) => addDays(date, intoWeek(day) - intoWeek(weekdayOn(date))));
}

/** The one title size. It follows all the events, so that it does not change from week to week. */
function gridTitleSize(events, { dayWidth, gridWidth, hourHeight, textScale }) {
  const width = dayWidth - BLOCK_GAP;
  const kinds = groupBy(events, (e) => `${e.title}\n${e.location}\n${e.endMin - e.startMin}`);
  const blocks = [...kinds.values()].map(([{ title, location, startMin, endMin }]) => ({
    title,
    location,
    width: width - 2 * paddingFor(width),
    height: Math.max(SHORTEST_BLOCK, ((endMin - startMin) * hourHeight) / 60) - TEXT_MARGIN - 1,
  }));
  // Large text grows only as far as the columns can take it. The full-width day takes all of it.
  const scaled = (size) =>
    Math.round(Math.min(size * textScale, Math.max(size * NARROW_TEXT_SCALE, width / 4.4)));
  if (width >= 2 * ROOMY_WIDTH) return scaled(15);
  const least = scaled(gridWidth < SMALL_PHONE_GRID && dayWidth < 42 ? 10 : 11);
  return titleSizeFor(blocks, { least, most: scaled(width >= ROOMY_WIDTH ? 14 : 13) });
}

/** A caller that wants only the hours in use asks for none, and may have nothing in them. */
function hoursToDraw(wanted, spans) {
  const { startHour, endHour } = shownHours(wanted, spans);
  return startHour < endHour ? { startHour, endHour: Math.min(24, endHour) } : EMPTY_HOURS;
}

/** A cancelled lesson keeps its place beside the others, but overlaps nothing. */
function placeParts(parts) {
  const places = layoutDay(parts);
  const held = parts.filter(({ occurrence }) => !occurrence.cancelled);
  if (held.length === parts.length) return places;
  const heldPlaces = layoutDay(held);
  const overlapping = new Set(held.filter((_, index) => heldPlaces[index].overlaps));
  return places.map((place, index) => ({ ...place, overlaps: overlapping.has(parts[index]) }));
}

/**
 * Everything that the grid draws for `dates`, in points.
 * - `lanes` is `lanesByWeekday(timetable)`, and `openDate` the one date to draw at full width.
 * - Hours are `hourHeight` high, or higher if the grid then fills `heightToFill`.
 * - `detailsOf(occurrence, isRoomy)` lists the lines to go under a title.
 */
export function layoutWeek(timetable, dates, options) {
  const { lanes, openDate, width, heightToFill = 0, textScale = 1, detailsOf } = options;
  const parts = dayPartsBetween(timetable, dates[0], dates.at(-1)).filter(({ date }) =>
    dates.includes(date),
  );
  const periods = listPeriods(timetable.periods);
  const hours = hoursToDraw(timetable, [...parts, ...periods]);
  const hourHeight = Math.max(
    options.hourHeight,
    Math.floor(heightToFill / (hours.endHour - hours.startHour)),
  );
  const shortestBlock = SHORTEST_BLOCK * textScale;
  const scale = createTimeScale(hours, [...parts, ...periods], { hourHeight, shortestBlock });

  const weekdays = dates.map(weekdayOn);
  const widths = dayWidths(
    weekdays.map((day) => lanes[day]),
    width,
  );
  const usedWidths = widths.filter((_, index) => lanes[weekdays[index]] > 0);
  const narrowest = openDate ? width : Math.min(width, ...usedWidths);
  const fontSize = gridTitleSize(timetable.events, {
    dayWidth: narrowest,
    gridWidth: width,
    hourHeight,
    textScale,
  });
  const titles = [...new Set(parts.map(({ occurrence }) => occurrence.title))];

  // A subject's lessons mostly have the same words and the same size.
  const fitted = new Map();
  function textOf(occurrence, { width, height, inset, insetTop }) {
    const details = detailsOf(occurrence, width >= ROOMY_WIDTH).filter(Boolean);
    const area = {
      width: width - inset - paddingFor(width),
      height: height - insetTop - 0.5,
      fontSize,
    };
    const key = [occurrence.title, area.width, area.height, ...details].join('\n');
    if (!fitted.has(key)) fitted.set(key, fitBlockText(occurrence.title, details, area, titles));
    return fitted.get(key);
  }

  function blockOf(
    { date, startMin, endMin, occurrence },
    { column, columns, overlaps },
    dayWidth,
  ) {
    const top = scale.offsetOf(startMin) + 1;
    const width = Math.max(1, dayWidth / columns - BLOCK_GAP);
    const height = scale.offsetOf(endMin) - top;
    const frame = {
      top,
      left: (column * dayWidth) / columns + BLOCK_GAP / 2,
      width,
      height,
      insetTop: width >= ROOMY_WIDTH && height >= ROOMY_HEIGHT ? 6 : TEXT_MARGIN - 0.5,
      inset: paddingFor(width) + (overlaps ? OVERLAP_EDGE : 0),
    };
    const startsEarlier = date !== occurrence.date;
    const movedFrom = occurrence.originalDate === occurrence.date ? '' : occurrence.originalDate;
    return {
      name: `${occurrence.eventId}${startsEarlier ? '+' : ''}${movedFrom}`,
      ...pick(occurrence, DRAWN_FIELDS),
      ...frame,
      ...textOf(occurrence, frame),
      overlaps,
      startsEarlier,
      endsLater: !startsEarlier && occurrence.endMin > MINUTES_PER_DAY,
    };
  }

  const partsByDate = groupBy(parts, ({ date }) => date);
  const days = dates.map((date, index) => ({
    date,
    day: weekdays[index],
    left: widths.slice(0, index).reduce((sum, each) => sum + each, 0),
    width: widths[index],
    holiday: holidayOn(timetable, date),
    isInTerm: isInRange(date, timetable),
  }));
  const drawnDays = openDate ? [{ ...days[dates.indexOf(openDate)], left: 0, width }] : days;
  const columns = drawnDays.map((column) => {
    const own = partsByDate.get(column.date) ?? [];
    const blocks = placeParts(own).map((place, index) => blockOf(own[index], place, column.width));
    const occurrences = new Map(blocks.map(({ name }, index) => [name, own[index].occurrence]));
    return { ...column, blocks, occurrences };
  });
  return { hours, periods, scale, rows: axisRows(hours, periods, scale), days, columns, parts };
}
