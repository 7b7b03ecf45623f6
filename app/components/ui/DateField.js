import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { formatDate } from '../../util/time/format';
import Button from './Button';
import DateSheet from './DateSheet';
import Field from './Field';
import Tappable from './Tappable';
import Text from './Text';
import { useInputStyle } from './useInputStyle';

/**
 * `value` and `onChange` are `YYYY-MM-DD`. An `optional` date can be cleared, to null. It opens a
 * sheet, so inside another sheet use a Calendar.
 */
export default function DateField({
  label,
  error,
  hint,
  style,
  value,
  optional,
  onChange,
  ...calendar
}) {
  const { t } = useTranslation();
  const box = useInputStyle(error);
  const [isOpen, setOpen] = useState(false);
  const text = value ? formatDate(value, 'calendarField') : t('editor.calendar.notSet');

  function open() {
    Keyboard.dismiss();
    setOpen(true);
  }
  function pickDate(date) {
    setOpen(false);
    onChange(date);
  }

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Tappable aria-label={`${label}: ${text}`} onPress={open} style={[box, styles.box]}>
        <Text color={error ? 'error' : value ? 'onBackground' : 'muted'}>{text}</Text>
      </Tappable>
      {isOpen ? (
        <DateSheet
          {...calendar}
          title={label}
          value={value}
          onPick={pickDate}
          onClose={() => setOpen(false)}
          footer={
            optional && value ? (
              <Button
                kind="secondary"
                label={t('editor.calendar.clear')}
                onPress={() => pickDate(null)}
              />
            ) : null
          }
        />
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
});
