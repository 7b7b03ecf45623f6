import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../util/time/format';
import Field from '../ui/Field';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';
import { useInputStyle } from '../ui/useInputStyle';

export default function HourStepper({ label, value, least, most, error, onChange }) {
  const { t } = useTranslation();
  const box = useInputStyle(error);
  return (
    <Field label={label} error={error}>
      <View style={[box, styles.stepper]}>
        <IconButton
          repeats
          icon={Minus}
          label={t('timetables.earlier', { field: label })}
          disabled={value <= least}
          onPress={() => onChange(value - 1)}
        />
        <Text aria-live="polite" color={error ? 'error' : 'onBackground'}>
          {formatTime(value * 60)}
        </Text>
        <IconButton
          repeats
          icon={Plus}
          label={t('timetables.later', { field: label })}
          disabled={value >= most}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
    paddingVertical: 0,
  },
});
