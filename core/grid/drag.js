import { clamp } from '../numbers.js';
import { MINUTES_PER_DAY } from '../timetable/week.js';

// The functions marked 'worklet' run on the phone's UI thread, and get only plain data.

const STEP_MIN = 5;
/** A period's start or end pulls an edge in from this many minutes away. */
const PERIOD_PULL_MIN = 12;
/** A finger that moves less than this keeps the times, even those between two steps. */
const DEAD_ZONE = 6;
const HANDLE_HEIGHT = 22;
/** A drag this near the top or bottom scrolls, at up to `speed` points a millisecond. */
const EDGE = { height: 56, speed: 0.5 };

/** What a drag needs to know of a layout. A cancelled lesson cannot be dragged. */
export function dragGeometry({ hours: { startHour, endHour }, scale, periods, columns }) {
  const [first, last] = [startHour * 60, endHour * 60];
  return {
    first,
    last,
    offsets: Array.from({ length: (last - first) / STEP_MIN + 1 }, (_, step) =>
      scale.offsetOf(first + step * STEP_MIN),
    ),
    periods: periods.map(({ startMin, endMin }) => ({ startMin, endMin })),
    columns: columns.map(({ left, width }) => ({ left, width })),
    blocks: columns.flatMap(({ left: dayLeft, blocks }, column) =>
      blocks.flatMap(({ left, width, top, height, startMin, endMin, ...block }) => {
        const { name, startsEarlier, endsLater } = block;
        const frame = { left: dayLeft + left, width, top, height };
        return block.cancelled
          ? []
          : { column, name, ...frame, startMin, endMin, startsEarlier, endsLater };
      }),
    ),
  };
}

/**
 * The block under a finger, if any. It `stretches` when held by its foot, as the morning of a
 * night always does, since its start lies in the day before.
 */
export function grabAt({ blocks }, x, y) {
  'worklet';
  const block = blocks.find(
    ({ left, width, top, height }) =>
      x >= left && x <= left + width && y >= top && y <= top + height,
  );
  if (!block) return null;
  const isFoot = y > block.top + block.height - Math.min(HANDLE_HEIGHT, block.height / 3);
  return { block, y, stretches: block.startsEarlier || (isFoot && !block.endsLater) };
}

/** Where a grabbed block lands with the finger at `x` and `y`: its column, times and frame. */
export function dragTo({ first, last, offsets, periods, columns }, grab, x, y) {
  'worklet';
  const { block, stretches } = grab;
  const offsetOf = (minute) => offsets[Math.round((clamp(minute, first, last) - first) / STEP_MIN)];
  const snap = (offset, edge) => {
    const distances = offsets.map((each) => Math.abs(each - offset));
    const minute = first + distances.indexOf(Math.min(...distances)) * STEP_MIN;
    const period = periods.find((each) => Math.abs(each[edge] - minute) <= PERIOD_PULL_MIN);
    return { minute: period ? period[edge] : minute, period };
  };

  const dayStart = block.startsEarlier ? MINUTES_PER_DAY : 0;
  const travel = y - grab.y;
  let { column, startMin, endMin } = block;
  if (stretches && Math.abs(travel) >= DEAD_ZONE) {
    const { minute } = snap(block.top + block.height + travel, 'endMin');
    endMin = clamp(dayStart + minute, startMin + STEP_MIN, startMin + MINUTES_PER_DAY);
  } else if (Math.abs(travel) >= DEAD_ZONE) {
    const length = endMin - startMin;
    const fillsPeriod = periods.some(
      (each) => each.startMin === startMin && each.endMin === endMin,
    );
    const { minute, period } = snap(block.top - 1 + travel, 'startMin');
    const takesPeriod = period && fillsPeriod;
    startMin = takesPeriod
      ? minute
      : clamp(minute, first, last - (block.endsLater ? STEP_MIN : length));
    endMin = takesPeriod ? period.endMin : startMin + length;
  }
  if (!stretches) column = Math.max(0, columns.filter(({ left }) => left <= x).length - 1);

  const top = offsetOf(startMin - dayStart);
  const height = offsetOf(endMin - dayStart) - top;
  return { column, startMin, endMin, top, height, ...columns[column] };
}

/**
 * How fast to scroll a view of the grid, `{ top, height }`, with the finger at `y`. It is 0 until
 * the finger has moved towards the edge, so that a block which lies there can be held.
 */
export function edgeScrollSpeed({ top, height }, grab, y) {
  const depth = y - clamp(y, top + EDGE.height, top + height - EDGE.height);
  const isTowards = Math.sign(depth) * (y - grab.y) >= DEAD_ZONE;
  return isTowards ? EDGE.speed * clamp(depth / EDGE.height, -1, 1) : 0;
}
