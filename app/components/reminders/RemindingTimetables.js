import { timetableReminds } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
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
  const isLive = useSelector((state) => state.account.isLive);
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
            timetable.sync && describeLastSync(timetable, isLive),
          )}
          value={timetableReminds(timetable, settings)}
          onChange={(isOn) => dispatch(switchListedTimetable(timetable, isOn))}
        />
      ))}
    </Section>
  );
}
