import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useChoose } from '../../context/choices';
import { draftClosed } from '../../store/draft';

/** Discards a draft. A photo's draft cost a read, so it asks first. */
export function useDiscard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const choose = useChoose();
  const confirm = () =>
    choose({
      title: t('draft.discard.title'),
      message: t('draft.discard.message'),
      cancelLabel: t('draft.discard.keep'),
      options: [{ value: true, label: t('leave.discard'), danger: true }],
    });

  return async ({ id, source }) => {
    if (source !== 'photo' || (await confirm())) dispatch(draftClosed(id));
  };
}
