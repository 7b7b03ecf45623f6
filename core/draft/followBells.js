import { bellPeriods, bellTimes } from './bells.js';

const LAST_PERIOD = 24;

/** `{ period, timedByBells }` for a row that starts and ends on bells, so that it follows them. */
export function onBells({ startMin, endMin }, bells) {
  const times = bells ? bellTimes(bells, LAST_PERIOD) : [];
  const first = times.findIndex((period) => period.startMin === startMin);
  const last = times.findIndex((period) => period.endMin === endMin);
  return first >= 0 && last >= first ? { period: [first, last], timedByBells: true } : {};
}

/** The one time that all of `rows` have for `field`, if they agree. */
function agreed(rows, field) {
  const values = new Set(rows.map((row) => row[field]));
  return values.size === 1 ? rows[0][field] : undefined;
}

/**
 * After a correction that moves whole periods, such as to the afternoon, the bells move with
 * them. The rows then go on following the bells, and are not left behind by the next change.
 */
export function movingBells(before, after) {
  if (!before.bells) return after;
  const followed = new Set(before.rows.filter((row) => row.timedByBells).map(({ id }) => id));
  const rows = after.rows.filter(({ id }) => followed.has(id));
  const [first, last] = bellPeriods(before.rows) ?? [1, 0];
  let { bells } = before;
  for (let period = first; period <= last; period++) {
    ['startMin', 'endMin'].forEach((field, side) => {
      const ringing = rows.filter((row) => row.period[side] === period);
      const minute =
        agreed(ringing, field) ??
        (ringing.length ? bellTimes(before.bells, last)[period][field] : undefined);
      if (minute === undefined || minute === bellTimes(bells, last)[period][field]) return;
      const { [field]: replaced, ...own } = bells.adjusted[period] ?? {};
      const isFirstStart = period === 1 && field === 'startMin';
      const adjusted = {
        ...bells.adjusted,
        [period]: isFirstStart ? own : { ...own, [field]: minute },
      };
      bells = { ...bells, ...(isFirstStart && { firstStart: minute }), adjusted };
    });
  }
  const follow = (row) =>
    followed.has(row.id) && !row.timedByBells ? { ...row, ...onBells(row, bells) } : row;
  return { ...after, bells, rows: after.rows.map(follow) };
}
