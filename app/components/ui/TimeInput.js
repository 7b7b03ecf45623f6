import { minuteOfDate } from '@weekly-timetable/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';
import { useTheme } from '../../context/theme';
import { formatTime, onPlainWeek } from '../../util/time/format';
import Tappable from './Tappable';
import Text from './Text';
import { useInputStyle } from './useInputStyle';

export default function TimeInput({ label, error, value, onChange }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const box = useInputStyle(error);
  const [isOpen, setOpen] = useState(false);
  const text = value === null ? '' : formatTime(value);

  const open = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  const confirm = (date) => {
    setOpen(false);
    onChange(minuteOfDate(date));
  };

  return (
    <>
      <Tappable aria-label={label} aria-valuetext={text} onPress={open} style={[box, styles.box]}>
        <Text color={error ? 'error' : 'onBackground'}>{text}</Text>
      </Tappable>
      {/* Mounted only while open: each picker that redraws removes the listeners of all others. */}
      {isOpen ? (
        <DatePicker
          modal
          open
          mode="time"
          is24hourSource="device"
          date={onPlainWeek(1, value ?? 0)}
          title={label}
          theme={isDark ? 'dark' : 'light'}
          confirmText={t('actions.done')}
          cancelText={t('actions.cancel')}
          onConfirm={confirm}
          onCancel={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
});
