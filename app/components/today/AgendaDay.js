import { dayAgenda, holidayOn, minuteOfDate, toDateText } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../store/reminders/wording';
import { joinParts } from '../../util/joinParts';
import { formatDate } from '../../util/time/format';
import { formatDayHeading, formatLongDate } from '../reminders/dates';
import { useShortList } from '../reminders/useShortList';
import { useTimeWidth } from '../reminders/useTimeWidth';
import Section from '../ui/Section';
import Text from '../ui/Text';
import AgendaLesson from './AgendaLesson';

const FIRST_SHOWN = 60;

/** Says why today has no lessons, if it lies outside the term. */
function describeTerm({ from, until }, date, t) {
  if (date < from) return t('week.term.starts', { date: formatDate(from) });
  return date > until && t('week.term.ended', { date: formatDate(until) });
}

/** One date's lessons and gaps. With several timetables, each row says whose it is. */
export default function AgendaDay({ timetables, date, now }) {
  const { t } = useTranslation();
  const agenda = dayAgenda(timetables, date);
  const timeWidth = useTimeWidth();
  const minute = date === toDateText(now) ? minuteOfDate(now) : -1;
  // In the evening it is the next day that matters, so a day that is over is folded away.
  const isDone = agenda.length > 0 && agenda.every(({ endMin }) => endMin <= minute);
  const [rows, moreButton] = useShortList(agenda, isDone ? 0 : FIRST_SHOWN);
  const whose = ({ name }) => timetables.length > 1 && name;
  const headings = new Set([formatDayHeading(date, now), formatLongDate(date)]);
  const daysOff = timetables.flatMap((timetable) => {
    const holiday = holidayOn(timetable, date);
    const note = holiday
      ? holiday.name || t('today.holiday')
      : minute >= 0 && describeTerm(timetable, date, t);
    return note ? joinParts(whose(timetable), note) : [];
  });
  const notes = [...daysOff, isDone && t('widgets.dayDone')].filter(Boolean);
  if (!agenda.length && !notes.length) notes.push(t('widgets.freeDay'));

  return (
    <Section title={joinParts(...headings)}>
      {notes.map((note, index) => (
        <Text key={index} color="muted" style={styles.note}>
          {note}
        </Text>
      ))}
      {rows.map(({ timetable, occurrence, startMin, endMin }) =>
        occurrence ? (
          <AgendaLesson
            key={`${occurrence.eventId} ${occurrence.originalDate}`}
            timetable={timetable}
            occurrence={occurrence}
            date={date}
            whose={whose(timetable)}
            isOver={endMin <= minute}
            isUnderWay={startMin <= minute && minute < endMin && !occurrence.cancelled}
          />
        ) : (
          <View key={`${timetable.id} ${startMin}`} testID="agenda-row" style={styles.gap}>
            <View style={{ width: timeWidth }} />
            <Text size="small" color="muted" style={styles.gapWords}>
              {joinParts(
                whose(timetable),
                t('today.free', { duration: formatDuration(endMin - startMin) }),
              )}
            </Text>
          </View>
        ),
      )}
      {moreButton}
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: 10 },
  gap: { flexDirection: 'row', gap: 24, paddingVertical: 6 },
  gapWords: { flex: 1 },
});
