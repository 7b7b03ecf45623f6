import { useNavigation } from '@react-navigation/native';
import { timetableFieldSchemas } from '@weekly-timetable/core';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { useServerCall } from '../components/family/useServerCall';
import NoTimetable from '../components/timetables/NoTimetable';
import Button from '../components/ui/Button';
import Field from '../components/ui/Field';
import ListRow from '../components/ui/ListRow';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import TextField from '../components/ui/TextField';
import { createGroup } from '../store/family/membership';
import { selectStoppedTimetables } from '../store/family/selectors';
import { selectTimetableNames } from '../store/timetableNames';
import { describeProblem } from '../util/i18n/describeError';

/** Another account's family timetable may be waiting on this device, and is not this user's to share. */
const selectOwnTimetables = (state) => {
  const stopped = selectStoppedTimetables(state);
  return state.timetables.filter((timetable) => !stopped.includes(timetable));
};

export default function CreateGroupScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { run, isBusy, error } = useServerCall();
  const [typed, setTyped] = useState(t('family.create.defaultName'));
  const [chosenId, setChosenId] = useState(null);
  const names = useSelector(selectTimetableNames);
  const activeId = useSelector((state) => state.settings.activeTimetableId);
  const timetables = useSelector(selectOwnTimetables, shallowEqual);
  const timetable = timetables.find(({ id }) => id === (chosenId ?? activeId)) ?? timetables[0];
  const { data: name, error: problem } = timetableFieldSchemas.name.safeParse(typed);
  const title = t('family.create.action');
  const create = () =>
    run(createGroup(name, timetable), () => navigation.popTo('Home', { screen: 'Family' }));

  if (!timetable) {
    return (
      <Screen title={title}>
        <NoTimetable />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <>
          {error ? <Notice tone="error" message={error} /> : null}
          <Button label={title} busy={isBusy} disabled={!name} onPress={create} />
        </>
      }
    >
      <TextField
        label={t('family.create.name')}
        error={describeProblem('name', problem?.issues[0].message)}
        value={typed}
        onChangeText={setTyped}
      />
      <Field label={t('family.create.timetable')} hint={t('family.create.hint')}>
        <View role="radiogroup" aria-label={t('family.create.timetable')}>
          {timetables.map(({ id }) => (
            <ListRow
              key={id}
              role="radio"
              aria-checked={id === timetable.id}
              icon={id === timetable.id ? CircleCheck : Circle}
              color={id === timetable.id ? 'primary' : 'onBackground'}
              label={names[id]}
              onPress={() => setChosenId(id)}
            />
          ))}
        </View>
      </Field>
    </Screen>
  );
}
