import { weekdayOn } from '@weekly-timetable/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, useTheme } from '../../context/theme';
import { joinParts } from '../../util/joinParts';
import { formatDate, formatDay, formatHour, formatTimes } from '../../util/time/format';
import Tappable from '../ui/Tappable';
import Text from '../ui/Text';

const LABEL_WIDTH = 64;
const MOST_HOUR_LABELS = 5;
const MOST_TEXT_SCALE = 1.3;

const percent = (minutes, hours) => `${(100 * minutes) / (hours.endMin - hours.startMin)}%`;
const placeOf = ({ startMin, endMin }, hours) => ({
  left: percent(startMin - hours.startMin, hours),
  width: percent(endMin - startMin, hours),
});

/** The stretches between the hours that are named. */
function stretchesOf({ startMin, endMin }) {
  const step = 60 * Math.ceil((endMin - startMin) / 60 / MOST_HOUR_LABELS);
  return Array.from({ length: Math.ceil((endMin - startMin) / step) }, (_, index) => ({
    startMin: startMin + index * step,
    endMin: Math.min(endMin, startMin + (index + 1) * step),
  }));
}

function DayRow({ day: { date, busy, gaps }, people, hours }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const lines = people.map(({ name }, index) =>
    joinParts(name, busy[index].map(formatTimes).join(', ') || t('share.free.nothingOn')),
  );
  return (
    <Tappable
      repeats
      aria-label={[formatDate(date), ...lines].join('. ')}
      onPress={() => setOpen(!isOpen)}
      style={[styles.day, { borderColor: colors.border }]}
    >
      <View style={styles.row}>
        <Text size="caption" bold maxFontSizeMultiplier={MOST_TEXT_SCALE} style={styles.label}>
          {t('share.free.day', { day: formatDay(weekdayOn(date)), number: Number(date.slice(8)) })}
        </Text>
        <View style={styles.lanes}>
          {gaps.map((gap) => (
            <View
              key={gap.startMin}
              style={[styles.layer, placeOf(gap, hours), { backgroundColor: colors.successTint }]}
            />
          ))}
          {stretchesOf(hours).map((stretch) => (
            <View
              key={stretch.startMin}
              style={[
                styles.layer,
                styles.line,
                placeOf(stretch, hours),
                { borderColor: colors.border },
              ]}
            />
          ))}
          {people.map(({ id, color }, index) => (
            <View key={id} style={styles.lane}>
              {busy[index].map((span) => (
                <View
                  key={span.startMin}
                  style={[
                    styles.layer,
                    styles.bar,
                    placeOf(span, hours),
                    { backgroundColor: color },
                  ]}
                />
              ))}
            </View>
          ))}
        </View>
      </View>
      {isOpen ? (
        <Text size="small" style={styles.details}>
          {lines.join('\n')}
        </Text>
      ) : null}
    </Tappable>
  );
}

/** A row for each day, with a line for each person and the common gaps shaded. A tap reads it out. */
export default function BusyChart({ days, people, hours }) {
  return (
    <View>
      <View aria-hidden style={styles.hours}>
        {stretchesOf(hours).map(({ startMin, endMin }) => (
          <Text
            key={startMin}
            size="caption"
            color="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={MOST_TEXT_SCALE}
            style={{ width: percent(endMin - startMin, hours) }}
          >
            {formatHour(startMin / 60, hours.startMin / 60)}
          </Text>
        ))}
      </View>
      {days.map((day) => (
        <DayRow key={day.date} day={day} people={people} hours={hours} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hours: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginLeft: LABEL_WIDTH,
    paddingBottom: 4,
  },
  day: { borderTopWidth: StyleSheet.hairlineWidth },
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row' },
  label: { width: LABEL_WIDTH, alignSelf: 'center' },
  lanes: { flex: 1, justifyContent: 'center', gap: 2, paddingVertical: 5 },
  layer: { position: 'absolute', top: 0, bottom: 0 },
  line: { borderLeftWidth: StyleSheet.hairlineWidth },
  lane: { height: 7 },
  bar: { minWidth: 2, borderRadius: 2 },
  details: { marginLeft: LABEL_WIDTH, paddingVertical: 8 },
});
