import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { timetableHidden } from '../../store/account/slice';
import { withdrawTimetable } from '../../store/family/membership';
import { selectGroup, selectIsOwner, selectSharedTimetables } from '../../store/family/selectors';
import { useConfirm, useLeaveGroup } from './useConfirm';

/**
 * The `{ label, onPress }` that takes the place of Delete for a timetable that syncs, or null for
 * any other. The first goes only with the group; the owner withdraws another, and a member hides it.
 */
export function useStopSharing({ id, name }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const leaving = useLeaveGroup();
  const group = useSelector(selectGroup);
  const isOwner = useSelector(selectIsOwner);
  const isShared = useSelector((state) =>
    selectSharedTimetables(state).some((each) => each.id === id),
  );
  if (!isShared) return null;
  if (id === group.timetableId) return leaving;
  const key = isOwner ? 'withdraw' : 'hide';
  const action = isOwner ? withdrawTimetable(group, id) : timetableHidden({ id, name });
  return { label: t(`family.${key}.action`), onPress: () => confirm(key, action, { name }) };
}
