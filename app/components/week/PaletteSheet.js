import { COLOR_PALETTES, blockColors, paletteNameOf, recolorEvents } from '@weekly-timetable/core';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import { useCommitEdit } from '../common/useCommitEdit';
import Sheet from '../ui/Sheet';
import Tappable from '../ui/Tappable';
import Text from '../ui/Text';

/** One tap on a palette recolours the whole timetable. */
export default function PaletteSheet({ timetable: { id, events }, onClose }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const commit = useCommitEdit();
  const current = paletteNameOf(events);

  function recolor(name) {
    const message = t('week.recolored', { palette: t(`week.palettes.${name}`) });
    onClose();
    commit({ changes: { [id]: { update: recolorEvents(events, name) } } }, message);
  }

  return (
    <Sheet title={t('week.colors')} onClose={onClose}>
      {Object.entries(COLOR_PALETTES).map(([name, presets]) => (
        <Tappable
          key={name}
          role="radio"
          aria-checked={name === current}
          onPress={() => recolor(name)}
          style={styles.palette}
        >
          <View style={styles.heading}>
            <Text bold={name === current}>{t(`week.palettes.${name}`)}</Text>
            {name === current ? <Check size={20} color={colors.primary} /> : null}
          </View>
          <View style={styles.swatches}>
            {Object.values(presets).map((color) => (
              <View
                key={color}
                style={[styles.swatch, { backgroundColor: blockColors(color, isDark).fill }]}
              />
            ))}
          </View>
        </Tappable>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  palette: { gap: 6, paddingBottom: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  swatches: { flexDirection: 'row', gap: 2 },
  swatch: { flex: 1, height: 32, borderRadius: 6 },
});
