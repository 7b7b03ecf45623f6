import { PRESET_COLORS, SUBJECT_COLORS, textColorOn } from '@weekly-timetable/core';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../../context/theme';
import Field from '../ui/Field';
import Tappable from '../ui/Tappable';

export default function ColorSwatches({ value, onChange }) {
  const { t } = useTranslation();
  // A file or a code can bring any colour, which stays on offer beside the presets.
  const [opened] = useState(value);
  const colors = PRESET_COLORS.includes(opened)
    ? SUBJECT_COLORS
    : { ...SUBJECT_COLORS, imported: opened };
  return (
    <Field label={t('fields.color')}>
      <View role="radiogroup" aria-label={t('fields.color')} style={styles.swatches}>
        {Object.entries(colors).map(([name, color]) => (
          <Tappable
            key={name}
            role="radio"
            aria-label={t(`colors.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.swatch, { backgroundColor: color }]}
          >
            {color === value ? (
              <Check size={24} strokeWidth={3} color={textColorOn(color)} />
            ) : null}
          </Tappable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  swatch: {
    flexGrow: 1,
    flexBasis: '14%',
    maxWidth: '16%',
    minWidth: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
});
