import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Field from './Field';
import IconButton from './IconButton';
import Text from './Text';
import { useInputStyle } from './useInputStyle';

/** A number between `least` and `most`. With `time`, it is that time in words, and steps to earlier and later. */
export default function Stepper({
  label,
  value,
  time,
  least,
  most,
  step = 1,
  error,
  style,
  onChange,
}) {
  const { t } = useTranslation();
  const box = useInputStyle(error);
  const [down, up] = time ? ['earlier', 'later'] : ['less', 'more'];
  return (
    <Field label={label} error={error} style={style}>
      <View style={[box, styles.stepper]}>
        <IconButton
          repeats
          icon={Minus}
          label={t(`editor.step.${down}`, { field: label })}
          disabled={value <= least}
          onPress={() => onChange(Math.max(least, value - step))}
        />
        <Text
          center
          aria-live="polite"
          color={error ? 'error' : 'onBackground'}
          style={styles.value}
        >
          {time ?? value}
        </Text>
        <IconButton
          repeats
          icon={Plus}
          label={t(`editor.step.${up}`, { field: label })}
          disabled={value >= most}
          onPress={() => onChange(Math.min(most, value + step))}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 0, paddingVertical: 0 },
  value: { flex: 1 },
});
