import { dragLesson, moveLine } from '@weekly-timetable/core';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { cornersOf } from './stageOf';

// In points on the screen.
const REACH = { corner: 22, drag: 30, tap: 10 };
const AXES = ['columns', 'rows'];

const distance = ([x0, y0], [x1, y1]) => Math.hypot(x1 - x0, y1 - y0);

/**
 * Dragging and tapping on the grid. A drag takes a corner, or else the nearest line that can move
 * in its direction, so that it need not start right on one. `dragged` is the table meanwhile.
 * On the Lessons tab it takes an end of the chosen `lesson`, whose `times` follow meanwhile.
 */
export function useGridGestures(
  stage,
  { page, selection, lesson, onChange, onSelect, onPickAt, onTimes },
) {
  const { table } = page;
  const movesLesson = selection.tab === 'lessons';
  const [drag, setDrag] = useState(null);

  function nearestLine(axis, point) {
    const [x, y] = stage.toPage(point);
    const away = table[axis].map((at) =>
      distance(point, stage.toStage(axis === 'columns' ? [at, y] : [x, at])),
    );
    const index = away.indexOf(Math.min(...away));
    return { axis, index, away: away[index] };
  }

  /** The lines that a drag holds, as `{ [axis]: index }`. */
  function grab(point, [dx, dy]) {
    const corner = cornersOf(table).find(
      ({ columns, rows }) =>
        distance(point, stage.toStage([table.columns[columns], table.rows[rows]])) < REACH.corner,
    );
    const { axis, index, away } = nearestLine(AXES[Math.abs(dx) > Math.abs(dy) ? 0 : 1], point);
    return corner ?? (away < REACH.drag ? { [axis]: index } : {});
  }

  /** A drag as far as `touch`. A quick one ends before its first step has been drawn. */
  function continued(begun, { x, y, translationX, translationY }) {
    const start = begun?.start ?? [x - translationX, y - translationY];
    const [from, to] = [start, [x, y]].map(stage.toPage);
    if (movesLesson) return { start, times: lesson && dragLesson(page, lesson, from, to) };
    const held = begun?.held ?? grab(start, [x - start[0], y - start[1]]);
    const moved = AXES.reduce(
      (grid, axis, side) =>
        axis in held
          ? moveLine(grid, axis, held[axis], table[axis][held[axis]] + to[side] - from[side])
          : grid,
      table,
    );
    return { start, held, moved };
  }

  const pan = Gesture.Pan()
    .withTestId('grid-drag')
    .runOnJS(true)
    .minDistance(6)
    .onBegin(({ x, y }) => setDrag({ start: [x, y] }))
    .onUpdate((touch) => setDrag((begun) => continued(begun, touch)))
    .onEnd((touch, isDone) => {
      const { moved = table, times } = isDone ? continued(drag, touch) : {};
      if (times) onTimes(times);
      if (moved !== table) onChange(moved);
    })
    .onFinalize(() => setDrag(null));

  const tap = Gesture.Tap()
    .withTestId('grid-tap')
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const point = stage.toPage([x, y]);
      if (selection.tab !== 'lines') return onPickAt(point);
      const [line] = AXES.map((axis) => nearestLine(axis, [x, y])).sort((a, b) => a.away - b.away);
      const isOnPage =
        point[0] > 0 && point[0] < table.width && point[1] > 0 && point[1] < table.height;
      if (line.away < REACH.tap) onSelect(line);
      else if (isOnPage) onSelect({ point });
    });

  return { gesture: Gesture.Race(pan, tap), dragged: drag?.moved };
}
