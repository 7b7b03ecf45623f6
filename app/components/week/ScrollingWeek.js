import { toDateText } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { formatTime } from '../../util/time/format';
import { ADD_BUTTON_CLEARANCE } from '../ui/AddButton';
import Text from '../ui/Text';
import DayHeaders, { HEADER_HEIGHT } from './DayHeaders';
import DragPreview from './DragPreview';
import WeekBody from './WeekBody';
import WeekLetter from './WeekLetter';
import { useDrag } from './useDrag';
import { useSwipe } from './useSwipe';
import { useWeekLayout } from './useWeekLayout';
import { useWeekScroll } from './useWeekScroll';

const HOUR_HEIGHT = { usual: 60, least: 24, openDay: 84 };
const AMPLE_BLOCK = 150;

/** A week of long shifts has shorter hours, so that more of its day is on the screen. */
function hourHeightFor(events, isOneDay) {
  const lengths = events.map(({ startMin, endMin }) => endMin - startMin).sort((a, b) => a - b);
  const typicalHours = (lengths[lengths.length >> 1] ?? 60) / 60;
  const ample = Math.max(HOUR_HEIGHT.least, Math.floor(AMPLE_BLOCK / typicalHours));
  return Math.min(isOneDay ? HOUR_HEIGHT.openDay : HOUR_HEIGHT.usual, ample);
}

/** The grid of `PagedWeek` for `dates`, in an `area` of known size, with its gestures. */
export default function ScrollingWeek({
  timetable,
  dates,
  openDate,
  now,
  area,
  spaceBelow,
  onStep,
  onPick,
  onPressDate,
  onPressLetter,
  onPressEvent,
  onPressSlot,
  onMove,
  ...rest
}) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const size = { width: area.width, height: area.height - HEADER_HEIGHT.dated };
  const isOneDay = Boolean(openDate);
  const textScale = Math.max(1, fontScale);
  const layout = useWeekLayout(timetable, dates, {
    width: size.width,
    openDate,
    hourHeight: hourHeightFor(timetable.events, isOneDay) * Math.min(textScale, isOneDay ? 2 : 1.5),
    heightToFill: size.height - spaceBelow,
    textScale,
  });
  const { scrollY, scrollProps } = useWeekScroll({
    timetable,
    layout,
    size,
    now,
    isOneDay,
    turnTo: onPick,
  });
  const { swipe, slide, isSliding } = useSwipe(onStep);
  const { drag, target } = useDrag(layout, onMove);
  // A mouse ends a swipe or a drag with a click on whatever it held.
  const ifTapped = (onPress) =>
    onPress && ((pressed) => isSliding() || target.get() || onPress(pressed));
  const isCrowded =
    !isOneDay && layout.columns.some(({ blocks }) => blocks.some((block) => block.isCramped));

  return (
    <>
      <DayHeaders
        layout={layout}
        today={toDateText(now)}
        openDate={openDate}
        onPressDate={onPressDate}
      >
        <WeekLetter
          timetable={timetable}
          dates={openDate ? [openDate] : dates}
          onPress={onPressLetter}
        />
      </DayHeaders>
      <Animated.ScrollView {...scrollProps} contentContainerStyle={{ paddingBottom: spaceBelow }}>
        <GestureDetector touchAction="pan-y" gesture={Gesture.Race(drag, swipe)}>
          <View collapsable={false}>
            <WeekBody
              // Its parts keep their times as written, until the 12- or 24-hour habit changes.
              key={formatTime(13 * 60)}
              layout={layout}
              now={now}
              scrollY={scrollY}
              daysStyle={slide}
              onPressEvent={ifTapped(onPressEvent)}
              onPressSlot={ifTapped(onPressSlot)}
              {...rest}
            >
              {onMove ? <DragPreview target={target} layout={layout} /> : null}
            </WeekBody>
          </View>
        </GestureDetector>
      </Animated.ScrollView>
      {isCrowded ? (
        <Text
          size="caption"
          color="muted"
          maxFontSizeMultiplier={1.5}
          style={[styles.hint, spaceBelow > 0 && styles.besideButton]}
        >
          {t('week.crowded')}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  besideButton: { marginRight: ADD_BUTTON_CLEARANCE },
  hint: { paddingVertical: 6, paddingLeft: 12 },
});
