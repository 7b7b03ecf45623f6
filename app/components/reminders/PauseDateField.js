import { toDateText } from '@weekly-timetable/core';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';
import { useTheme } from '../../context/theme';
import Field from '../ui/Field';
import Tappable from '../ui/Tappable';
import Text from '../ui/Text';
import { useInputStyle } from '../ui/useInputStyle';
import { formatLongDate } from './dates';

/** The day on which reminders return. Dates are `YYYY-MM-DD`. */
export default function PauseDateField({ value, earliest, onChange, style }) {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const box = useInputStyle();
  const [isOpen, setOpen] = useState(false);
  const label = t('reminders.pause.date');
  const text = formatLongDate(value);

  return (
    <Field label={label} style={style}>
      <Tappable
        aria-label={label}
        aria-valuetext={text}
        onPress={() => setOpen(true)}
        style={[box, styles.box]}
      >
        <Text>{text}</Text>
      </Tappable>
      {isOpen ? (
        <DatePicker
          modal
          open
          mode="date"
          locale={i18n.language}
          date={dayjs(value).hour(12).toDate()}
          minimumDate={dayjs(earliest).toDate()}
          title={label}
          theme={isDark ? 'dark' : 'light'}
          confirmText={t('actions.done')}
          cancelText={t('actions.cancel')}
          onCancel={() => setOpen(false)}
          onConfirm={(date) => {
            setOpen(false);
            onChange(toDateText(date));
          }}
        />
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
});
