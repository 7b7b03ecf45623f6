import { fieldProblems, timetableSchema } from '@weekly-timetable/core';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useTheme } from '../../../context/theme';
import { draftCorrected, selectDevice } from '../../../store/draft';
import { describeProblem } from '../../../util/i18n/describeError';
import { joinParts } from '../../../util/joinParts';
import { useTimetableOption } from '../../common/useTimetableOption';
import Button from '../../ui/Button';
import ListRow from '../../ui/ListRow';
import Sheet from '../../ui/Sheet';
import TextField from '../../ui/TextField';
import { TYPED, useTypedFields } from '../fields/useTypedFields';

export default function TargetSheet({ draft, preview: { target, included }, onClose }) {
  const { t } = useTranslation();
  const optionFor = useTimetableOption();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { timetables, active, starter, timetablesLeft } = useSelector(selectDevice);
  const typed = useTypedFields('target', { name: TYPED.text });
  const [index] = included;
  const { name } = draft.timetables[index];
  const problem = fieldProblems(timetableSchema, { name, ...typed.changes }).name;

  function finish() {
    if (!problem && typed.changes.name) {
      dispatch(draftCorrected({ type: 'setTimetable', index, fields: typed.changes }));
    }
    if (problem !== 'tooLong') typed.clear();
    onClose();
  }
  const option = (id, label, detail) => {
    const isChosen = id === (target?.id ?? 'new');
    return (
      <ListRow
        key={id}
        role="radio"
        aria-checked={isChosen}
        label={label}
        detail={detail}
        bold={isChosen}
        onPress={() => dispatch(draftCorrected({ type: 'setTarget', target: id }))}
      >
        {isChosen ? <Check size={22} color={colors.primary} /> : null}
      </ListRow>
    );
  };
  const detailOf = (timetable) =>
    timetable === starter && draft.source !== 'photo'
      ? t('draft.target.starter', { name })
      : t(timetable === active ? 'draft.target.active' : 'timetables.events', {
          count: timetable.events.length,
        });

  return (
    <Sheet
      title={t('draft.target.into')}
      onClose={finish}
      footer={
        <Button label={t('actions.done')} disabled={!target && Boolean(problem)} onPress={finish} />
      }
    >
      <View role="radiogroup" aria-label={t('draft.target.into')}>
        {timetables.map((timetable) => {
          const { label, detail } = optionFor(timetable);
          return option(timetable.id, label, joinParts(detailOf(timetable), detail));
        })}
        {option('new', t('draft.target.new'), !timetablesLeft && t('draft.target.locked'))}
      </View>
      {target ? null : (
        <TextField
          label={t('fields.name')}
          error={describeProblem('name', problem)}
          {...typed.inputFor('name', name)}
        />
      )}
    </Sheet>
  );
}
