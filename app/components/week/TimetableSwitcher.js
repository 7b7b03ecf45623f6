import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ImageDown from 'lucide-react-native/icons/image-down';
import Layers from 'lucide-react-native/icons/layers';
import Palette from 'lucide-react-native/icons/palette';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { useChoose } from '../../context/choices';
import { TOUCH_SIZE, useTheme } from '../../context/theme';
import { settingsChanged } from '../../store/settings';
import { selectActiveTimetable } from '../../store/timetables';
import { useTimetableOption } from '../common/useTimetableOption';
import Tappable from '../ui/Tappable';
import Text from '../ui/Text';
import PaletteSheet from './PaletteSheet';

const HEADER_BUTTONS_WIDTH = 130;

/** Week's title: the active timetable's name, which drops down the others. */
export default function TimetableSwitcher() {
  const { t } = useTranslation();
  const optionFor = useTimetableOption();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const navigation = useNavigation();
  const choose = useChoose();
  const store = useStore();
  const active = useSelector(selectActiveTimetable);
  const [isRecoloring, setRecoloring] = useState(false);
  const name = active ? optionFor(active).label : t('week.title');

  async function open() {
    const { timetables, settings } = store.getState();
    const action = await choose({
      title: t('week.switch'),
      options: [
        ...timetables.map((timetable) => ({
          ...optionFor(timetable),
          selected: timetable.id === settings.activeTimetableId,
          value: () => store.dispatch(settingsChanged({ activeTimetableId: timetable.id })),
        })),
        ...(active?.events.length
          ? [
              { label: t('week.colors'), icon: Palette, value: () => setRecoloring(true) },
              {
                label: t('week.picture.title'),
                icon: ImageDown,
                value: () => navigation.navigate('SavePicture', { timetableId: active.id }),
              },
            ]
          : []),
        { label: t('week.manage'), icon: Layers, value: () => navigation.navigate('Timetables') },
      ],
    });
    action?.();
  }

  return (
    <>
      <Tappable
        aria-label={`${name}, ${t('week.switch')}`}
        onPress={open}
        style={[styles.switcher, { maxWidth: width - HEADER_BUTTONS_WIDTH }]}
      >
        <Text bold numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.name}>
          {name}
        </Text>
        <ChevronDown size={20} color={colors.onBackground} />
      </Tappable>
      {isRecoloring && active ? (
        <PaletteSheet timetable={active} onClose={() => setRecoloring(false)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flexShrink: 1, fontSize: 18 },
});
