import {
  CodedError,
  FORMATS,
  datesOfWeek,
  fileFormatOf,
  shownDays,
  toDateText,
  weekLetter,
  weeksToPicture,
} from '@weekly-timetable/core';
import ImageDown from 'lucide-react-native/icons/image-down';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useShowError } from '../components/common/useShowError';
import PlainPicture, { frameFor } from '../components/share/PlainPicture';
import Button from '../components/ui/Button';
import ChipChoice from '../components/ui/ChipChoice';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import Measured from '../components/week/Measured';
import { RADIUS, useTheme } from '../context/theme';
import { selectTimetable } from '../store/timetables';
import { handOverPicture } from '../util/files/deviceFiles';
import { formatDateRange } from '../util/time/format';

const USES = ['lockScreen', 'page'];
/** The choice of the nearest real week, beside the usual ones, which count from 1. */
const DATED = 0;

export default function SavePictureScreen({ route }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showError = useShowError('share');
  const timetable = useSelector((state) => selectTimetable(state, route.params.timetableId));
  const firstDay = useSelector((state) => state.settings.firstDay);
  const [use, setUse] = useState(USES[0]);
  const [chosenWeek, setWeek] = useState(null);
  const [isSaving, setSaving] = useState(false);
  const fullSize = useRef(null);

  if (!timetable) {
    return (
      <Screen title={t('week.picture.title')}>
        <Notice tone="error" message={t('errors.timetableGone')} />
      </Screen>
    );
  }

  const [date] = weeksToPicture(timetable, toDateText(new Date()));
  const days = datesOfWeek(date, shownDays(firstDay));
  const { rotation, events } = timetable;
  const usualCount = events.every((event) => event.date) ? 0 : (rotation?.weeks ?? 1);
  const weeks = Array.from({ length: usualCount }, (_, index) => ({
    value: index + 1,
    label: rotation ? t('week.letter', { letter: weekLetter(index + 1) }) : t('week.picture.usual'),
  }));
  if (!usualCount || fileFormatOf([timetable]) !== FORMATS[0]) {
    weeks.push({ value: DATED, label: formatDateRange(days[0], days[6]) });
  }
  const usual = (weeks.find(({ value }) => value === chosenWeek) ?? weeks[0]).value;
  const picture = { timetable, use, date, usual };
  const { width, height } = frameFor(use);

  function save() {
    setSaving(true);
    handOverPicture(fullSize.current)
      .catch(() => showError(new CodedError('noPicture')))
      .finally(() => setSaving(false));
  }

  return (
    <Screen
      title={t('week.picture.title')}
      footer={
        <Button icon={ImageDown} label={t('week.picture.save')} busy={isSaving} onPress={save} />
      }
    >
      <ChipChoice
        label={t('week.picture.use')}
        options={USES.map((value) => ({ value, label: t(`week.picture.${value}`) }))}
        value={use}
        onChange={setUse}
      />
      {weeks.length > 1 ? (
        <ChipChoice label={t('week.title')} options={weeks} value={usual} onChange={setWeek} />
      ) : null}
      <Measured style={styles.preview}>
        {(area) => (
          <View accessible role="img" aria-label={t('week.picture.preview')} style={styles.centre}>
            <View
              aria-hidden
              style={[
                styles.frame,
                { borderColor: colors.outline },
                {
                  transform: [{ scale: Math.min(area.width / width, area.height / height) * 0.98 }],
                },
              ]}
            >
              <PlainPicture {...picture} />
            </View>
          </View>
        )}
      </Measured>
      <View aria-hidden style={styles.offScreen}>
        <PlainPicture ref={fullSize} testID="plain-picture" {...picture} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, minHeight: 260 },
  centre: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  frame: { borderWidth: 2, borderRadius: 2 * RADIUS, overflow: 'hidden' },
  offScreen: { position: 'absolute', bottom: 0, left: -5000 },
});
