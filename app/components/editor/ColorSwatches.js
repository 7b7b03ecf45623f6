import { SUBJECT_COLORS, textColorOn } from '@weekly-timetable/core';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../../context/theme';
import Field from '../ui/Field';
import Tappable from '../ui/Tappable';

function ColorSwatches({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Field label={t('fields.color')}>
      <View role="radiogroup" aria-label={t('fields.color')} style={styles.swatches}>
        {Object.entries(SUBJECT_COLORS).map(([name, color]) => (
          <Tappable
            key={name}
            role="radio"
            aria-label={t(`colors.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange({ color })}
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

export default memo(ColorSwatches);

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  swatch: {
    flexGrow: 1,
    flexBasis: '14%',
    minWidth: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
});
