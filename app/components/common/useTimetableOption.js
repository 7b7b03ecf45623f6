import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectTimetableNames } from '../../store/timetableNames';

/** Gives the `{ label, detail }` that tell a timetable from the others in a list. */
export function useTimetableOption() {
  const { t } = useTranslation();
  const names = useSelector(selectTimetableNames);
  return ({ id, familyGroupId }) => ({
    label: names[id],
    detail: familyGroupId ? t('timetables.shared') : undefined,
  });
}
