import { widgetTimeline } from '@weekly-timetable/core';
import { createWidget } from 'expo-widgets';
import { loadSystemOffsets } from '../time/zoneChange';
import IosWidget from './IosWidget';
import { WEEK_LINK } from './link';
import { MEDIUM_ROWS } from './look';
import NAMES from './names.json';

export const HOME_SCREEN = 'ios';

const widgets = Object.entries(NAMES).map(([size, name]) => [size, createWidget(name, IosWidget)]);

export async function publishSnapshot(snapshot) {
  const options = { rowCount: MEDIUM_ROWS, offsetAt: await loadSystemOffsets() };
  for (const [size, widget] of widgets) {
    const timeline = widgetTimeline(snapshot, new Date(), { size, ...options });
    widget.updateTimeline(
      timeline.map(({ date, props }) => ({ date, props: { ...props, link: WEEK_LINK } })),
    );
  }
}

/** iOS walks the timeline without the app. */
export function answerRefreshes() {}
