import { fitWidget, widgetsAt } from './moment.js';

const HORIZON_MS = 28 * 86_400_000;
// iOS draws every entry in advance, in an extension that has little memory.
const MAX_ENTRIES = 200;

/**
 * `[{ date, props }]` for the `size` of widget: one entry for each change in the next four weeks.
 * The last asks for the app to be opened, since it stays up for good.
 */
export function widgetTimeline(snapshot, now, { size, rowCount }) {
  const entries = [];
  let date = now;
  let shown;
  while (date - now < HORIZON_MS && entries.length < MAX_ENTRIES - 1) {
    const moment = widgetsAt(snapshot, date);
    const props = fitWidget(moment[size], snapshot, rowCount);
    const text = JSON.stringify(props);
    if (text !== shown) entries.push({ date, props });
    shown = text;
    date = moment.changesAt;
  }
  const neverChanges = entries.length === 1;
  return neverChanges
    ? entries
    : [...entries, { date, props: { message: snapshot.words.outdated } }];
}
