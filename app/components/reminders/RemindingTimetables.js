import { timetableReminds } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectAccount } from '../../store/account/slice';
import {
  selectReminders,
  selectReminderSettings,
  switchListedTimetable,
} from '../../store/reminders';
import { selectTimetables } from '../../store/timetables';
import { joinParts } from '../../util/joinParts';
import { useTimetableOption } from '../common/useTimetableOption';
import { describeLastSync } from '../family/describeLastSync';
import Section from '../ui/Section';
import SwitchRow from '../ui/SwitchRow';

export default function RemindingTimetables() {
  const { t } = useTranslation();
  const optionFor = useTimetableOption();
  const dispatch = useDispatch();
  const timetables = useSelector(selectTimetables);
  const settings = useSelector(selectReminderSettings);
  const keepRinging = useSelector((state) => selectReminders(state).keepRinging);
  const account = useSelector(selectAccount);
  if (!timetables.length) return null;

  return (
    <Section title={t('reminders.timetables')}>
      {timetables.map((timetable) => (
        <SwitchRow
          key={timetable.id}
          label={optionFor(timetable).label}
          detail={joinParts(
            timetable.id === settings.activeTimetableId && t('timetables.active'),
            keepRinging[timetable.id] === 'no' && t('reminders.keep.whileActive'),
            optionFor(timetable).detail,
            t('timetables.events', { count: timetable.events.length }),
            timetable.sync && describeLastSync(timetable, account),
          )}
          value={timetableReminds(timetable, settings)}
          onChange={(isOn) => dispatch(switchListedTimetable(timetable, isOn))}
        />
      ))}
    </Section>
  );
}
