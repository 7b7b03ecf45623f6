import { fitWidget, isOutdated, widgetsAt } from './moment.js';

// iOS draws every entry in advance, in an extension that has little memory.
const MAX_ENTRIES = 200;

/**
 * `[{ date, props }]` for the `size` of widget: one entry for each change that the snapshot covers.
 * The last asks for the app to be opened, since it stays up for good.
 */
export function widgetTimeline(snapshot, now, { size, rowCount }) {
  const entries = [];
  let date = now;
  let shown;
  while (!isOutdated(snapshot, date) && entries.length < MAX_ENTRIES - 1) {
    const moment = widgetsAt(snapshot, date);
    const props = fitWidget(moment[size], snapshot, rowCount);
    const text = JSON.stringify(props);
    if (text !== shown) entries.push({ date, props });
    shown = text;
    date = moment.changesAt;
  }
  const neverChanges = entries.length === 1 && !snapshot.events?.length;
  return neverChanges
    ? entries
    : [...entries, { date, props: { message: snapshot.words.outdated } }];
}
