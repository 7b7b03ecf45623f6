import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { draftCorrected } from '../../../store/draft';
import { joinParts } from '../../../util/joinParts';
import Button from '../../ui/Button';
import { describeWeeks } from '../../common/dateWording';
import { titleOf, whenOf } from '../wording';
import Question from './Question';

const MOST_TIMES_NAMED = 2;

/** "Which do you take?", for one set of parallel options at a time. */
export default function ChoiceQuestion({ preview: { choices, entries } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  if (!choices.length) return null;

  const [{ ids, options }, ...others] = choices;
  const choose = (among, taken) => () =>
    dispatch(draftCorrected({ type: 'choose', ids: among, taken }));
  const times = entries
    .filter(({ row }) => options[0].ids.includes(row.id))
    .map(({ row }) => [describeWeeks(row), whenOf(row)].filter(Boolean).join(' '));
  const allIds = choices.flatMap((choice) => choice.ids);
  const plain = (key, among, taken) => (
    <Button kind="plain" compact label={t(`draft.ask.${key}`)} onPress={choose(among, taken)} />
  );

  return (
    <Question
      isOpen
      title={t('draft.ask.choiceTitle')}
      message={joinParts(
        ...times.slice(0, MOST_TIMES_NAMED),
        times.length > MOST_TIMES_NAMED && '…',
        others.length > 0 && t('draft.ask.choiceMore', { count: others.length }),
      )}
      answers={options.map(({ words: [title, ...details], ids: taken }) => ({
        label: joinParts(titleOf({ title }), ...details),
        onPress: choose(ids, taken),
      }))}
    >
      <View style={styles.others}>
        {plain('choiceNone', ids, [])}
        {plain('choiceAll', ids, ids)}
        {others.length > 1 ? plain('choiceAllRest', allIds, allIds) : null}
      </View>
    </Question>
  );
}

const styles = StyleSheet.create({
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginBottom: -8 },
});
