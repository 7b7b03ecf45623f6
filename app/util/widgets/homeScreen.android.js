import { fitWidget, isOutdated, widgetsAt } from '@weekly-timetable/core';
import { PixelRatio } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { loadSystemOffsets } from '../time/zoneChange';
import AndroidWidget from './AndroidWidget';
import { ROW_HEIGHT, WIDGET_PALETTES, WIDGET_PADDING } from './look';
import NAMES from './names.json';
import { readSnapshot, writeSnapshot } from './snapshotFile';

export const HOME_SCREEN = 'android';

function draw(snapshot, { widgetName, height }, offsetAt) {
  // The library sets no alarm, so a closed app's widgets are drawn only every half hour.
  const { small, medium } = widgetsAt(snapshot, new Date(), { mayLag: true, offsetAt });
  const rowHeight = ROW_HEIGHT * PixelRatio.getFontScale();
  const lines = Math.floor((height - 2 * WIDGET_PADDING) / rowHeight);
  const rowCount = Math.max(1, lines - 1);
  const face = fitWidget(widgetName === NAMES.small ? small : medium, snapshot, rowCount);
  const inColors = (colors) => <AndroidWidget {...{ face, colors, rowHeight }} />;
  return { light: inColors(WIDGET_PALETTES.light), dark: inColors(WIDGET_PALETTES.dark) };
}

export async function publishSnapshot(snapshot) {
  writeSnapshot(snapshot);
  const offsetAt = await loadSystemOffsets();
  const renderWidget = (widget) => draw(snapshot, widget, offsetAt);
  await Promise.all(
    Object.values(NAMES).map((widgetName) => requestWidgetUpdate({ widgetName, renderWidget })),
  );
}

/** Android asks for a picture when a widget is added or resized, and every half hour. */
export function answerRefreshes(rebuildSnapshot) {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const offsetAt = await loadSystemOffsets();
    const stored = readSnapshot();
    const isUsable = stored && !isOutdated(stored, new Date(), offsetAt);
    renderWidget(draw(isUsable ? stored : await rebuildSnapshot(), widgetInfo, offsetAt));
  });
}
