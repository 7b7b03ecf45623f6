import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useChoose } from '../../context/choices';
import { SETTING_CHOICES, settingsChanged } from '../../store/settings';
import ListRow from '../ui/ListRow';

/** A row that shows one setting's value, and offers its choices on a tap. */
export default function SettingChoice({ name, icon, describe }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const choose = useChoose();
  const current = useSelector((state) => state.settings[name]);
  const title = t(`settings.${name}`);

  async function open() {
    const options = SETTING_CHOICES[name].map((value) => ({
      value,
      label: describe(value),
      selected: value === current,
    }));
    const value = await choose({ title, options });
    if (value !== undefined) dispatch(settingsChanged({ [name]: value }));
  }

  return <ListRow icon={icon} label={title} value={describe(current)} onPress={open} />;
}
