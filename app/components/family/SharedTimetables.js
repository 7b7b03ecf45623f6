import { MOST_SHARED_TIMETABLES } from '@weekly-timetable/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { useChoose } from '../../context/choices';
import { selectAccount } from '../../store/account/slice';
import { shareTimetable, showHiddenTimetable } from '../../store/family/membership';
import { selectIsOwner, selectSharedTimetables } from '../../store/family/selectors';
import { selectTimetableNames } from '../../store/timetableNames';
import { selectTimetables } from '../../store/timetables';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';
import Section from '../ui/Section';
import SyncBadge from './SyncBadge';
import { describeLastSync } from './describeLastSync';
import { useOpenSharedTimetable } from './useOpenSharedTimetable';
import { useServerCall } from './useServerCall';
import { useStopSharing } from './useStopSharing';

function SharedRow({ timetable, name }) {
  const openTimetable = useOpenSharedTimetable();
  const account = useSelector(selectAccount);
  const isOwner = useSelector(selectIsOwner);
  const stopping = useStopSharing(timetable);
  return (
    <View style={styles.row}>
      <ListRow
        bold
        icon={CalendarDays}
        label={name}
        detail={describeLastSync(timetable, account)}
        onPress={() => openTimetable(timetable.id)}
        style={styles.main}
      />
      {stopping && timetable.id !== account.group.timetableId ? (
        <IconButton
          icon={isOwner ? CalendarMinus : EyeOff}
          label={`${stopping.label}: ${name}`}
          onPress={stopping.onPress}
        />
      ) : null}
    </View>
  );
}

export default function SharedTimetables({ group }) {
  const { t } = useTranslation();
  const choose = useChoose();
  const { run, isBusy, error } = useServerCall();
  const { hidden } = useSelector(selectAccount);
  const isOwner = useSelector(selectIsOwner);
  const names = useSelector(selectTimetableNames);
  const shared = useSelector(selectSharedTimetables, shallowEqual);
  const local = useSelector(selectTimetables).filter(({ sync }) => !sync);
  const counts = { number: group.timetables.length, most: MOST_SHARED_TIMETABLES };

  async function addTimetable() {
    const timetable = await choose({
      title: t('family.create.timetable'),
      message: t(local.length ? 'family.create.hint' : 'family.share.nothing'),
      options: local.map((value) => ({ value, label: names[value.id], icon: CalendarDays })),
      cancelLabel: t('actions.cancel'),
    });
    if (timetable) run(shareTimetable(timetable));
  }

  return (
    <Section title={t('family.sharedTimetables', counts)}>
      {shared
        .filter(({ id }) => !(id in hidden))
        .map((timetable) => (
          <SharedRow key={timetable.id} timetable={timetable} name={names[timetable.id]} />
        ))}
      {Object.entries(hidden).map(([id, name]) => (
        <ListRow key={id} icon={EyeOff} color="muted" label={name} detail={t('family.hide.done')}>
          <Button
            kind="plain"
            compact
            label={t('family.hide.show')}
            onPress={() => run(showHiddenTimetable(id))}
          />
        </ListRow>
      ))}
      {isOwner && counts.number < counts.most ? (
        <ListRow
          icon={Plus}
          color="primary"
          label={t('family.share.action')}
          disabled={isBusy}
          onPress={addTimetable}
        />
      ) : null}
      {error ? <Notice tone="error" message={error} /> : null}
      <SyncBadge />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
});
