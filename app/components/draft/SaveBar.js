import { needsCheck } from '@weekly-timetable/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme } from '../../context/theme';
import Button from '../ui/Button';
import Tappable from '../ui/Tappable';
import Text from '../ui/Text';
import { useSave } from './useSave';

function reasonKey({ blocker, entries, needsPurchase }) {
  const isAllThere = entries.length > 0 && entries.every(({ kind }) => kind === 'same');
  if (blocker === 'nothingChecked' && isAllThere) return 'allThere';
  return blocker ?? (needsPurchase && 'needsPurchase');
}

/** Where the import goes, beside Save, with the reason whenever Save cannot simply go ahead. */
export default function SaveBar({ draft, preview, onOpen }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const save = useSave();
  const { target, included, canChoose, needsPurchase, blocker } = preview;

  // Doubts do not block Save, but none is saved without having been shown.
  const showDoubtsOrSave = () =>
    needsCheck(preview) ? onOpen({ type: 'doubts', saves: true }) : save();

  const isOne = included.length === 1;
  const heading = t(isOne && !target ? 'draft.target.asNew' : 'draft.target.into');
  const oneName = (target ?? draft.timetables[included[0]])?.name;
  const reason = reasonKey(preview);
  const Target = canChoose ? Tappable : View;
  return (
    <>
      {reason ? (
        <Text size="small" color="muted" center>
          {t(`draft.blocked.${reason}`)}
        </Text>
      ) : null}
      <View style={styles.bar}>
        <Target
          onPress={() => onOpen({ type: 'target' })}
          style={[styles.target, { backgroundColor: colors.surface }]}
        >
          <View style={styles.words}>
            <Text size="caption" color="muted" numberOfLines={1}>
              {heading}
            </Text>
            <Text size="small" bold numberOfLines={1}>
              {isOne ? oneName : t('draft.target.several', { count: included.length })}
            </Text>
          </View>
          {canChoose ? <ChevronDown size={18} color={colors.muted} /> : null}
        </Target>
        <Button
          label={t('actions.save')}
          icon={needsPurchase ? Lock : undefined}
          disabled={Boolean(blocker)}
          onPress={showDoubtsOrSave}
          style={styles.save}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 8 },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS,
  },
  words: { flex: 1 },
  save: { minWidth: '42%' },
});
