import { fieldProblems, timetableSchema } from '@weekly-timetable/core';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useTheme } from '../../../context/theme';
import { draftCorrected, selectDevice } from '../../../store/draft';
import { describeProblem } from '../../../util/i18n/describeError';
import Button from '../../ui/Button';
import ListRow from '../../ui/ListRow';
import Sheet from '../../ui/Sheet';
import TypedField from '../fields/TypedField';
import { TYPED, useTypedFields } from '../fields/useTypedFields';

export default function TargetSheet({ draft, preview: { target, included }, onClose }) {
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
      dispatch(draftCorrected({ type: 'setTimetable', index, fields: typed.changes }));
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
      onPress={() => dispatch(draftCorrected({ type: 'setTarget', target: value }))}
    >
      {value === target ? <Check size={22} color={colors.primary} /> : null}
    </ListRow>
  );

  const renames = activeIsStarter && draft.source !== 'photo';
  const activeDetail = renames
    ? t('draft.target.starter', { name })
    : t('draft.target.active', { count: active.events.length });
  return (
    <Sheet
      title={t('draft.target.into')}
      onClose={finish}
      footer={<Button label={t('actions.done')} disabled={Boolean(problem)} onPress={finish} />}
    >
      <View role="radiogroup" aria-label={t('draft.target.into')}>
        {option('active', active.name, activeDetail)}
        {option('new', t('draft.target.new'), !timetablesLeft && t('draft.target.locked'))}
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
