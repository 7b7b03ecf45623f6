import { View } from 'react-native';
import { useLayoutSize } from '../ui/useLayoutSize';
import DayHeaders from './DayHeaders';
import WeekBody from './WeekBody';
import { useWeekScale } from './useWeekScale';

/**
 * A week at its natural height, for previews and pictures. `hours` is `{ startHour, endHour }`.
 * Also takes `selectedIds`, `onPressEvent(event)` and `onPressSlot({ day, startMin })`; keep
 * those functions stable, so that unchanged blocks do not redraw.
 */
export default function WeekGrid({ events, days, hours: wanted, hourHeight = 52, width, ...rest }) {
  const [size, onLayout] = useLayoutSize();
  const { hours, scale } = useWeekScale(wanted, events, { hourHeight });
  return (
    <View onLayout={onLayout} style={{ width }}>
      <DayHeaders days={days} />
      <WeekBody
        events={events}
        days={days}
        hours={hours}
        scale={scale}
        width={width ?? size.width}
        {...rest}
      />
    </View>
  );
}
