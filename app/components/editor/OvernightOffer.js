import { looksOvernight, overnightChange } from '@weekly-timetable/core';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { newId } from '../../util/newId';
import Notice from '../ui/Notice';

/** The way on from "End must be after start" for a night shift. `onSave` gets the change. */
export default function OvernightOffer({ form, onSave }) {
  const { t } = useTranslation();
  if (!looksOvernight(form)) return null;
  const change = overnightChange(form, newId);
  const action = {
    label: t('editor.saveOvernight'),
    disabled: !change,
    onPress: () => onSave(change),
  };
  return <Notice icon={Moon} message={t('editor.overnight')} action={action} />;
}
