import { dayOfDate, toDateText } from '@weekly-timetable/core';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { remindersChanged, selectReminderSettings } from '../../store/reminders';
import Section from '../ui/Section';
import SwitchRow from '../ui/SwitchRow';
import TimeField from '../ui/TimeField';
import PauseDateField from './PauseDateField';

const USUAL_SUMMARY_MIN = 20 * 60;

export default function ReminderOptions({ now }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { pausedUntil, quietDuringEvents, summaryMin } = useSelector(selectReminderSettings);
  const change = (changes) => dispatch(remindersChanged(changes));
  const inDays = (days) => toDateText(dayjs(now).add(days, 'day').toDate());
  const nextMonday = inDays(8 - dayOfDate(now));

  return (
    <Section title={t('reminders.options')}>
      <SwitchRow
        label={t('reminders.pause.label')}
        detail={t('reminders.pause.hint')}
        value={pausedUntil !== null}
        onChange={(isOn) => change({ pausedUntil: isOn ? nextMonday : null })}
      />
      {pausedUntil ? (
        <PauseDateField
          value={pausedUntil}
          earliest={inDays(1)}
          onChange={(date) => change({ pausedUntil: date })}
          style={styles.field}
        />
      ) : null}
      <SwitchRow
        label={t('reminders.quiet.label')}
        detail={t('reminders.quiet.hint')}
        value={quietDuringEvents}
        onChange={(isOn) => change({ quietDuringEvents: isOn })}
      />
      <SwitchRow
        label={t('reminders.summary.label')}
        detail={t('reminders.summary.hint')}
        value={summaryMin !== null}
        onChange={(isOn) => change({ summaryMin: isOn ? USUAL_SUMMARY_MIN : null })}
      />
      {summaryMin === null ? null : (
        <TimeField
          label={t('reminders.summary.time')}
          value={summaryMin}
          onChange={(minute) => change({ summaryMin: minute ?? summaryMin })}
          style={styles.field}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { marginBottom: 8 },
});
