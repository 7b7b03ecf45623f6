import { toDateText } from '@weekly-timetable/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions } from 'react-native';
import { ADD_BUTTON_CLEARANCE } from '../ui/AddButton';
import Text from '../ui/Text';
import DayHeaders, { HEADER_HEIGHT } from './DayHeaders';
import Gestures from './gestures/Gestures';
import WeekBody from './WeekBody';
import WeekLetter from './WeekLetter';
import { useViewport } from './useViewport';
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
  const { width } = area;
  const height = area.height - HEADER_HEIGHT.dated;
  const isOneDay = Boolean(openDate);
  const textScale = Math.max(1, fontScale);
  const layout = useWeekLayout(timetable, dates, {
    width,
    openDate,
    hourHeight: hourHeightFor(timetable.events, isOneDay) * Math.min(textScale, isOneDay ? 2 : 1.5),
    heightToFill: height - spaceBelow,
    textScale,
  });
  const { viewport, scrollY, scrollProps } = useViewport(height, layout.scale.height + spaceBelow);
  useWeekScroll({ timetable, layout, viewport, width, now, isOneDay, turnTo: onPick });
  const gestures = useRef(null);
  // A mouse ends a swipe or a drag with a click on whatever it held.
  const isTap = () => !gestures.current?.isBusy();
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
        <WeekBody
          // Its parts would keep their words as they were written.
          key={layout.wordingKey}
          layout={layout}
          now={now}
          scrollY={scrollY}
          aroundDays={(days) => (
            <Gestures ref={gestures} {...{ layout, viewport, onStep, onMove }}>
              {days}
            </Gestures>
          )}
          onPressEvent={onPressEvent && ((occurrence) => isTap() && onPressEvent(occurrence))}
          onPressSlot={onPressSlot && ((slot) => isTap() && onPressSlot(slot))}
          {...rest}
        />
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
