import { exceptionUpdate } from '@weekly-timetable/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useChoose } from '../../context/choices';
import { reminderSkipped } from '../../store/reminders';
import { toastShown } from '../../store/toast';
import { joinParts } from '../../util/joinParts';
import { formatDate } from '../../util/time/format';
import { useCommitEdit } from '../common/useCommitEdit';

/** Asks whether an occurrence is off altogether, or only its reminder on this device. */
export function useCancelOrSkip() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const choose = useChoose();
  const commit = useCommitEdit();

  return async (timetable, occurrence) => {
    const { eventId, title, date, originalDate } = occurrence;
    const words = { title, date: formatDate(date) };
    function cancel() {
      const event = timetable.events.find(({ id }) => id === eventId);
      const update = [exceptionUpdate(event, originalDate, { status: 'cancelled' })];
      commit({ changes: { [timetable.id]: { update } } }, t('reminders.cancel.done', words));
    }
    function skip() {
      dispatch(reminderSkipped({ eventId, date }));
      dispatch(toastShown({ message: t('reminders.skip.done', words) }));
    }
    const options = [
      {
        label: t('reminders.cancel.label'),
        detail: t(
          timetable.familyGroupId ? 'reminders.cancel.sharedHint' : 'reminders.cancel.hint',
        ),
        icon: CalendarX,
        value: cancel,
      },
      {
        label: t('reminders.skip.label'),
        detail: t('reminders.skip.hint', words),
        icon: BellOff,
        value: skip,
      },
    ];
    (await choose({ title: joinParts(title, words.date), options }))?.();
  };
}
