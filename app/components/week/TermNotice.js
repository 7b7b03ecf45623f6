import { firstOccurrenceFrom, lastOccurrenceUntil } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme } from '../../context/theme';
import { formatDate } from '../../util/time/format';
import Button from '../ui/Button';
import Text from '../ui/Text';

/** For a week outside the term: says so, and offers the nearest week that has lessons. */
export default function TermNotice({ timetable, week, today, afterTerm, onPick }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { from, until } = timetable;
  const isBefore = week.at(-1) < from;
  const isAfter = week[0] > until;
  // A term can end in the middle of this week.
  if (!isBefore && !isAfter && !(afterTerm && week.includes(today))) return null;

  const nearest = isBefore
    ? firstOccurrenceFrom(timetable, from)
    : isAfter && lastOccurrenceUntil(timetable, until);
  const tenses = isBefore ? ['starts', 'started'] : ['ends', 'ended'];
  const date = isBefore ? from : until;
  const tense = tenses[Number(date < today)];
  return (
    <View role="status" style={[styles.notice, { backgroundColor: colors.surface }]}>
      <Text size="small" style={styles.message}>
        {t(`week.term.${tense}`, {
          date: formatDate(date),
        })}
      </Text>
      {nearest ? (
        <Button
          kind="plain"
          compact
          label={t(isBefore ? 'week.firstLessons' : 'week.lastLessons')}
          onPress={() => onPick(nearest.date)}
        />
      ) : null}
      {afterTerm && !isBefore ? (
        <Button kind="plain" compact style={styles.offer} {...afterTerm} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: 8,
    marginBottom: 6,
    borderRadius: RADIUS,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 12, paddingVertical: 10 },
  offer: { maxWidth: '100%' },
});
