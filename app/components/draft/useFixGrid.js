import { useNavigation } from '@react-navigation/native';
import Grid from 'lucide-react-native/icons/grid-3x3';
import { useTranslation } from 'react-i18next';
import { useChoose } from '../../context/choices';

/** The tool that opens Fix the grid, or false if no photo of the draft came with a table. */
export function useFixGrid({ pages = {} }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choose = useChoose();
  const options = Object.entries(pages).flatMap(([value, { table }], index) =>
    table ? [{ value, label: t('draft.photo.number', { number: index + 1 }) }] : [],
  );
  const label = t('draft.grid.title');

  async function onPress() {
    const photoId = options.length > 1 ? await choose({ title: label, options }) : options[0].value;
    if (photoId) navigation.navigate('FixGrid', { photoId });
  }
  return options.length > 0 && { label, icon: Grid, onPress };
}
