import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check-big';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch } from 'react-redux';
import { RADIUS, TOUCH_SIZE, useTheme } from '../../../context/theme';
import { draftCorrected } from '../../../store/draft';
import { joinParts } from '../../../util/joinParts';
import Checkbox from '../../ui/Checkbox';
import SwitchRow from '../../ui/SwitchRow';
import Tappable from '../../ui/Tappable';
import Text from '../../ui/Text';
import { describeWeeks } from '../../common/dateWording';
import { describeRepeat } from '../dateWording';
import PhotoCutout from '../PhotoCutout';
import RowNotes from '../RowNotes';
import { notesOf, titleOf, whenOf } from '../wording';

const FILLS = { check: 'warningTint', fix: 'errorTint' };
const ASKED_ABOVE = ['needsBells', 'needsLength', 'needsWeek', 'spelling'];

/** While `selecting`, a tap marks the row for a move, and its tick gives way to a circle. */
function LessonRow({ entry, isMarked, selecting, isNew, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { row, lesson, checked, kind, event, replaces, state } = entry;
  const correct = (type, input) => dispatch(draftCorrected({ type, ids: [row.id], ...input }));
  const notes = notesOf(entry, { withRaw: state === 'fix', said: ASKED_ABOVE });
  const name = joinParts(`${titleOf(row)}, ${whenOf(row, 'long')}`, describeWeeks(lesson));
  const extras = [row.location, row.teacher, describeRepeat(lesson), isNew && t('draft.note.new')];
  const detail = joinParts(...extras);
  const spoken = [
    selecting ? name : t('draft.row.edit', { name }),
    ...extras,
    ...notes.map(({ text }) => text),
  ];
  const Mark = isMarked ? CircleCheck : Circle;

  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors[FILLS[state]] },
        isMarked && { borderColor: colors.onBackground },
      ]}
    >
      <View style={styles.line}>
        {selecting ? null : (
          <Checkbox
            label={name}
            checked={checked}
            onChange={(next) => correct('check', { checked: next })}
          />
        )}
        <Tappable
          aria-label={spoken.filter(Boolean).join('. ')}
          {...(selecting && { role: 'checkbox', 'aria-checked': isMarked })}
          onPress={() => onPress(row.id)}
          style={[styles.line, styles.main]}
        >
          {selecting ? (
            <Mark
              size={24}
              color={isMarked ? colors.primary : colors.outline}
              style={styles.mark}
            />
          ) : null}
          {row.reading ? <PhotoCutout reading={row.reading} width={88} height={44} /> : null}
          <View style={styles.words}>
            <Text color={checked ? 'onBackground' : 'muted'}>{whenOf(row)}</Text>
            {detail ? (
              <Text size="small" color="muted" numberOfLines={3}>
                {detail}
              </Text>
            ) : null}
            <RowNotes notes={notes} />
          </View>
        </Tappable>
      </View>
      {(kind === 'similar' || (kind === 'elsewhere' && checked)) && !selecting ? (
        <SwitchRow
          label={t('draft.row.replace')}
          aria-label={`${t('draft.row.replace')}: ${name}`}
          value={replaces}
          onChange={(replace) => correct('replace', { eventId: replace ? event.id : null })}
          style={styles.replace}
        />
      ) : null}
    </View>
  );
}

// Each correction makes every entry anew, though it changes few of them.
const comparable = (props) => ({ ...props, entry: JSON.stringify(props.entry) });
export default memo(LessonRow, (a, b) => shallowEqual(comparable(a), comparable(b)));

const styles = StyleSheet.create({
  row: {
    marginLeft: 8,
    marginVertical: 1,
    paddingRight: 8,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, minHeight: TOUCH_SIZE, gap: 10, paddingVertical: 1 },
  mark: { marginLeft: 10, flexShrink: 0 },
  words: { flex: 1, gap: 1 },
  replace: { minHeight: TOUCH_SIZE, marginLeft: TOUCH_SIZE },
});
