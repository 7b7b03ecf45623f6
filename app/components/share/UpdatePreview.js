import { useNavigation } from '@react-navigation/native';
import { compareWithReceived, toDateText, withDroppedPast } from '@weekly-timetable/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { draftClosed } from '../../store/draft';
import { chooseUpdate, saveUpdate } from '../../store/share';
import { formatDate } from '../../util/time/format';
import { showWeek } from '../common/showWeek';
import { useShowError } from '../common/useShowError';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';
import Screen from '../ui/Screen';
import DifferenceList from './DifferenceList';

/** Import preview for a code or file that updates `timetable`. The props are `selectUpdate`'s. */
export default function UpdatePreview({ draft, received: arrived, timetable, ...update }) {
  const { isChosen, index, choices } = update;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showError = useShowError();
  const received = useMemo(
    () => withDroppedPast(timetable, arrived, toDateText(new Date())),
    [timetable, arrived],
  );
  const comparison = useMemo(() => compareWithReceived(timetable, received), [timetable, received]);
  const { differences, isOlder } = comparison;
  const accepted = differences.filter(({ id, ticked }) => choices[id] ?? ticked).length;
  const isAlone = draft.timetables.length === 1;
  const { name } = timetable;

  // The usual preview may have put its tools there.
  useLayoutEffect(
    () => navigation.setOptions({ headerRight: undefined, headerTitleAlign: 'center' }),
    [navigation],
  );
  // Nothing has been chosen, so leaving needs no "Continue your import" on Week.
  useEffect(() => {
    if (!isChosen)
      return navigation.addListener('beforeRemove', () => dispatch(draftClosed(draft.id)));
  }, [navigation, dispatch, isChosen, draft.id]);

  function save() {
    try {
      if (dispatch(saveUpdate(received, comparison))) showWeek(navigation);
    } catch (error) {
      showError(error);
    }
  }

  const footer = (
    <>
      <Button
        kind="secondary"
        compact
        label={t(isAlone ? 'share.update.saveAsNew' : 'actions.cancel')}
        onPress={() => dispatch(chooseUpdate(null))}
      />
      <Button
        label={t(
          accepted
            ? 'share.update.save'
            : differences.length
              ? 'share.update.keep'
              : 'actions.done',
        )}
        onPress={save}
      />
    </>
  );
  const header = (
    <View style={styles.header}>
      <ListRow
        bold
        label={t('share.update.heading', { name })}
        detail={
          received.share?.at &&
          t('share.update.changedOn', {
            name: received.name,
            date: formatDate(new Date(received.share.at * 1000)),
          })
        }
      />
      {isOlder ? <Notice tone="warning" message={t('share.update.older', { name })} /> : null}
    </View>
  );

  return (
    <Screen title={t('draft.title')} fill={differences.length > 0} footer={footer}>
      {differences.length ? (
        <DifferenceList
          differences={differences}
          choices={choices}
          onChange={(next) => dispatch(chooseUpdate(timetable.id, index, next))}
          header={header}
        />
      ) : (
        <EmptyState
          icon={CircleCheck}
          title={t('share.update.nothingNew')}
          message={t(isOlder ? 'share.update.older' : 'share.update.upToDate', { name })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 4 },
});
