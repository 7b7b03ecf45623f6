import { paletteOf, textColorOn } from '@weekly-timetable/core';
import Check from 'lucide-react-native/icons/check';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '../../context/theme';
import Field from '../ui/Field';
import Tappable from '../ui/Tappable';

/** The presets of the palette that `events` use, in one row that opens on the chosen one. */
export default function ColorSwatches({ events, value, onChange }) {
  const { t } = useTranslation();
  const row = useRef(null);
  const presets = paletteOf(events);
  // A file, a code or a subject can bring any colour, which stays on offer beside the presets.
  const [other, setOther] = useState(null);
  if (value !== other && !Object.values(presets).includes(value)) setOther(value);
  const swatches = Object.entries({ ...(other && { imported: other }), ...presets });
  const place = swatches.findIndex(([, color]) => color === value);

  return (
    <Field inline label={t('fields.color')}>
      <ScrollView
        ref={row}
        horizontal
        role="radiogroup"
        aria-label={t('fields.color')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() =>
          row.current?.scrollTo({ x: Math.max(0, place - 3.5) * TOUCH_SIZE, animated: false })
        }
      >
        {swatches.map(([name, color]) => (
          <Tappable
            key={name}
            role="radio"
            aria-label={t(`colors.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value ? (
                <Check size={22} strokeWidth={3} color={textColorOn(color)} />
              ) : null}
            </View>
          </Tappable>
        ))}
      </ScrollView>
    </Field>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE, padding: 3 },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: TOUCH_SIZE / 2 },
});
