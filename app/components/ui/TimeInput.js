import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';
import { useTheme } from '../../context/theme';
import { uses24HourClock } from '../../util/time/clockHabit';
import { formatTime } from '../../util/time/format';
import Tappable from './Tappable';
import Text from './Text';
import { useInputStyle } from './useInputStyle';

// The picker works in UTC. In the device's zone, it and Hermes can disagree about a date's offset.
const toPickerDate = (minute) => new Date(Date.UTC(2024, 0, 1, 0, minute));
const fromPickerDate = (date) => date.getUTCHours() * 60 + date.getUTCMinutes();

// On iOS a locale also decides between 12 and 24 hours, unless it names the choice.
const pickerLocale = (language) =>
  Platform.OS === 'ios' ? `${language}-u-hc-${uses24HourClock() ? 'h23' : 'h12'}` : language;

export default function TimeInput({ label, error, value, style, onChange }) {
  const { t, i18n } = useTranslation();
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
    onChange(fromPickerDate(date));
  };

  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={text}
        onPress={open}
        style={[box, styles.box, style]}
      >
        <Text color={error ? 'error' : 'onBackground'}>{text}</Text>
      </Tappable>
      {/* Mounted only while open: each picker that redraws removes the listeners of all others. */}
      {isOpen ? (
        <DatePicker
          modal
          open
          mode="time"
          is24hourSource="device"
          locale={pickerLocale(i18n.language)}
          timeZoneOffsetInMinutes={0}
          date={toPickerDate(value ?? 0)}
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
