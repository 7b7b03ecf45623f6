import { fieldProblems, timetableSchema } from '@weekly-timetable/core';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useTheme } from '../../context/theme';
import { draftEdited, selectDevice } from '../../store/draft';
import { describeProblem } from '../../util/i18n/describeError';
import Button from '../ui/Button';
import ListRow from '../ui/ListRow';
import Sheet from '../ui/Sheet';
import TypedField from './TypedField';
import { TYPED, useTypedFields } from './useTypedFields';

export default function TargetSheet({ draft, review: { target, included }, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { active, activeIsStarter, timetablesLeft } = useSelector(selectDevice);
  const typed = useTypedFields({ name: TYPED.text });
  const [index] = included;
  const { name } = draft.timetables[index];
  const problem =
    target === 'new' && fieldProblems(timetableSchema, { name, ...typed.changes }).name;

  function finish() {
    if (target === 'new' && !problem && typed.changes.name) {
      dispatch(draftEdited({ type: 'setTimetable', index, fields: typed.changes }));
    }
    onClose();
  }
  const option = (value, label, detail) => (
    <ListRow
      role="radio"
      aria-checked={value === target}
      label={label}
      detail={detail}
      bold={value === target}
      onPress={() => dispatch(draftEdited({ type: 'setTarget', target: value }))}
    >
      {value === target ? <Check size={22} color={colors.primary} /> : null}
    </ListRow>
  );

  const renames = activeIsStarter && draft.source !== 'photo';
  const activeDetail = renames
    ? t('review.target.starter', { name })
    : t('review.target.active', { count: active.events.length });
  return (
    <Sheet
      title={t('review.target.into')}
      onClose={finish}
      footer={<Button label={t('actions.done')} disabled={Boolean(problem)} onPress={finish} />}
    >
      <View role="radiogroup" aria-label={t('review.target.into')}>
        {option('active', active.name, activeDetail)}
        {option('new', t('review.target.new'), !timetablesLeft && t('review.target.locked'))}
      </View>
      {target === 'new' ? (
        <TypedField
          label={t('fields.name')}
          error={describeProblem('name', problem)}
          {...typed.inputFor('name', name)}
        />
      ) : null}
    </Sheet>
  );
}
