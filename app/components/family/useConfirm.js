import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useChoose } from '../../context/choices';
import { leaveGroup } from '../../store/family/membership';
import { selectGroup, selectIsOwner } from '../../store/family/selectors';
import { useShowError } from '../common/useShowError';

/** `confirm(key, action, values)` asks in the words under `family.<key>`, and then dispatches. */
export function useConfirm() {
  const { t } = useTranslation();
  const choose = useChoose();
  const dispatch = useDispatch();
  const showError = useShowError('family');

  return async (key, action, values) => {
    const isConfirmed = await choose({
      title: t(`family.${key}.title`, values),
      message: t(`family.${key}.message`, values),
      options: [{ value: true, label: t(`family.${key}.action`), danger: true }],
      cancelLabel: t('actions.cancel'),
    });
    try {
      if (isConfirmed) await dispatch(action);
    } catch (error) {
      showError(error);
    }
  };
}

/** The `{ label, onPress }` for leaving the group, which for its owner is deleting it. */
export function useLeaveGroup() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const group = useSelector(selectGroup);
  const key = useSelector(selectIsOwner) ? 'deleteGroup' : 'leave';
  return {
    label: t(`family.${key}.action`),
    onPress: () => confirm(key, leaveGroup(group), { name: group.name }),
  };
}
