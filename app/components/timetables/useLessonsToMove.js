import { updatesFollowingPeriods } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { useChoose } from '../../context/choices';

/**
 * `await ask(timetable, periods)` offers to move the lessons of the periods that have moved. It
 * resolves to the updates to make, which may be none, or to undefined if the user turns back.
 */
export function useLessonsToMove() {
  const { t } = useTranslation();
  const choose = useChoose();
  return async (timetable, periods) => {
    const updates = updatesFollowingPeriods(timetable, periods);
    if (!updates.length) return updates;
    return choose({
      title: t('timetables.periods.moveTitle'),
      options: [
        { label: t('timetables.periods.move', { count: updates.length }), value: updates },
        { label: t('timetables.periods.leave'), value: [] },
      ],
    });
  };
}
