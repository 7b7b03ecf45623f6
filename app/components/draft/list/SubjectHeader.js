import { blockColors } from '@weekly-timetable/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { RADIUS, TOUCH_SIZE, useTheme } from '../../../context/theme';
import { draftCorrected } from '../../../store/draft';
import Checkbox from '../../ui/Checkbox';
import Tappable from '../../ui/Tappable';
import Text from '../../ui/Text';
import Question from './Question';
import { tickOf, titleOf } from '../wording';

export default function SubjectHeader({ subject, selecting, onPress }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const dispatch = useDispatch();
  const { entries, spelling } = subject;
  const ids = entries.map(({ row }) => row.id);
  const correct = (type, input) => dispatch(draftCorrected({ type, ids, ...input }));
  const name = titleOf(subject);

  return (
    <View style={styles.subject}>
      <View style={[styles.bar, { backgroundColor: colors.surface }]}>
        <Checkbox
          label={t('draft.subject.all', { name })}
          checked={tickOf(entries)}
          disabled={selecting}
          onChange={(checked) => correct('check', { checked })}
        />
        <Tappable
          aria-label={t(selecting ? 'draft.subject.select' : 'draft.subject.edit', { name })}
          // Rows with no title are different cells, and must not be named all at once.
          disabled={!subject.title && !selecting}
          onPress={() => onPress(subject)}
          style={styles.name}
        >
          <View
            style={[
              styles.dot,
              { backgroundColor: blockColors(entries[0].lesson.color, isDark).fill },
            ]}
          />
          <Text bold numberOfLines={2} style={styles.title}>
            {name}
          </Text>
          <Text size="small" color="muted">
            {entries.length}
          </Text>
          {subject.title && !selecting ? <Pencil size={16} color={colors.muted} /> : null}
        </Tappable>
      </View>
      {spelling && !selecting ? (
        <Question
          message={t('draft.ask.merge', { spelling })}
          answers={[
            {
              label: t('draft.ask.mergeYes'),
              onPress: () => correct('setFields', { fields: { title: spelling } }),
            },
            {
              label: t('draft.ask.mergeNo'),
              onPress: () => correct('settle', { doubts: ['spelling'] }),
            },
          ]}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  subject: { gap: 4, paddingTop: 8, paddingBottom: 2 },
  bar: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS },
  name: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: 14,
  },
  dot: { width: 16, height: 16, borderRadius: 5 },
  title: { flex: 1, minWidth: 0, marginVertical: 4 },
});
