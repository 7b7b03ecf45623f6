import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { remindersChanged, selectReminderSettings } from '../../store/reminders';
import Section from '../ui/Section';
import SwitchRow from '../ui/SwitchRow';
import TimeField from '../ui/TimeField';
import TimeOff from './TimeOff';

const USUAL_SUMMARY_MIN = 20 * 60;

export default function ReminderOptions({ today }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { quietDuringEvents, summaryMin } = useSelector(selectReminderSettings);
  const change = (changes) => dispatch(remindersChanged(changes));

  return (
    <Section title={t('reminders.options')}>
      <TimeOff today={today} />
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
