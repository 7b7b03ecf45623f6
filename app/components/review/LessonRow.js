import { isSharedQuestion } from '@weekly-timetable/core';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check-big';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { RADIUS, TOUCH_SIZE, useTheme } from '../../context/theme';
import { draftEdited } from '../../store/draft';
import Checkbox from '../ui/Checkbox';
import Chip from '../ui/Chip';
import Tappable from '../ui/Tappable';
import Text from '../ui/Text';
import PhotoCutout from './PhotoCutout';
import RowNotes from './RowNotes';
import { joinParts, notesOf, rawOf, titleOf, whenOf } from './wording';

function fillOf({ state, errors }) {
  if (state === 'check') return 'warningTint';
  return state === 'fix' && !errors.every(isSharedQuestion) ? 'errorTint' : null;
}

/** While `selecting`, a tap marks the row for a move, and its tick gives way to a circle. */
function LessonRow({ entry, isMarked, selecting, isNew, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { row, checked, kind, replaces } = entry;
  const edit = (type, input) => dispatch(draftEdited({ type, ids: [row.id], ...input }));
  const fill = fillOf(entry);
  const notes = [
    ...notesOf(entry),
    ...(fill && rawOf(row) ? [{ tone: 'muted', text: rawOf(row) }] : []),
  ];
  const name = `${titleOf(row)}, ${whenOf(row, 'long')}`;
  const detail = joinParts(row.reading && row.title, row.location, isNew && t('review.note.new'));
  const Mark = isMarked ? CircleCheck : Circle;

  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors[fill] },
        isMarked && { borderColor: colors.onBackground },
      ]}
    >
      {selecting ? null : (
        <Checkbox
          label={name}
          checked={checked}
          onChange={(next) => edit('check', { checked: next })}
        />
      )}
      <Tappable
        aria-label={[
          selecting ? name : t('review.row.edit', { name }),
          row.location,
          isNew && t('review.note.new'),
          ...notes.map(({ text }) => text),
        ]
          .filter(Boolean)
          .join('. ')}
        {...(selecting && { role: 'checkbox', 'aria-checked': isMarked })}
        onPress={() => onPress(row.id)}
        style={styles.main}
      >
        {selecting ? (
          <Mark size={24} color={isMarked ? colors.primary : colors.outline} style={styles.mark} />
        ) : null}
        <PhotoCutout reading={row.reading} width={76} height={48} />
        <View style={styles.words}>
          <Text color={checked ? 'onBackground' : 'muted'}>{whenOf(row)}</Text>
          {detail ? (
            <Text size="small" color="muted" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
          <RowNotes notes={notes} />
        </View>
      </Tappable>
      {kind === 'changed' && checked && !selecting ? (
        <Chip
          label={t('review.row.replace')}
          aria-label={`${t('review.row.replace')}: ${name}`}
          selected={replaces}
          onPress={() => edit('replace', { replace: !replaces })}
          style={styles.replace}
        />
      ) : null}
    </View>
  );
}

export default memo(LessonRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 12,
    marginVertical: 1,
    paddingRight: 8,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  main: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 3,
  },
  mark: { marginLeft: 10, flexShrink: 0 },
  words: { flex: 1, gap: 1 },
  replace: { maxWidth: '35%', marginLeft: 6 },
});
