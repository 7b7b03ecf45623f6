import { blockColors } from '@weekly-timetable/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import CheckRow from './CheckRow';

/** `onDone` gets the keys of the subjects to leave out, so the code is redrawn only once. */
export default function SubjectsSheet({ subjects, onDone }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const keysOf = (some) => some.map(({ key }) => key);
  const [leftOut, setLeftOut] = useState(keysOf(subjects.filter(({ included }) => !included)));
  const finish = () => onDone(leftOut);
  const toggle = (key) =>
    setLeftOut(
      leftOut.includes(key) ? leftOut.filter((other) => other !== key) : [...leftOut, key],
    );

  return (
    <Sheet
      title={t('share.subjectsTitle')}
      onClose={finish}
      footer={<Button label={t('share.done')} onPress={finish} />}
    >
      <View>
        <Button
          kind="plain"
          compact
          label={t(leftOut.length ? 'share.selectAll' : 'share.selectNone')}
          onPress={() => setLeftOut(leftOut.length ? [] : keysOf(subjects))}
          style={styles.all}
        />
        {subjects.map(({ key, title, color, count, isNew }) => (
          <CheckRow
            key={key}
            checked={!leftOut.includes(key)}
            label={title}
            detail={isNew ? t('share.isNew') : undefined}
            value={t('share.classes', { count })}
            onChange={() => toggle(key)}
          >
            <View style={[styles.dot, { backgroundColor: blockColors(color, isDark).fill }]} />
          </CheckRow>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  all: { alignSelf: 'flex-start', marginLeft: -12 },
  dot: { width: 14, height: 14, borderRadius: 7 },
});
