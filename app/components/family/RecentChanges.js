import { restoredEvents, stillMissing } from '@weekly-timetable/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { selectAccount } from '../../store/account/slice';
import { getChanges } from '../../store/family/calls';
import { selectSharedTimetables } from '../../store/family/selectors';
import { selectTimetableNames } from '../../store/timetableNames';
import { i18n } from '../../util/i18n';
import { joinParts } from '../../util/joinParts';
import { newId } from '../../util/newId';
import { formatDate, formatDay } from '../../util/time/format';
import { useCommitEdit } from '../common/useCommitEdit';
import Button from '../ui/Button';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import Text from '../ui/Text';
import { describeMoment } from './describeLastSync';

const FIRST_SHOWN = 4;
/** An import raises the revision many times in a row. */
const SETTLE_MS = 200;

function describeEvents({ title, day, date, count, hasOneTitle }) {
  if (!hasOneTitle) return i18n.t('family.changes.events', { number: count });
  if (count > 1) return i18n.t('family.changes.several', { title, number: count });
  const when = date ? formatDate(date) : formatDay(day, 'long');
  return i18n.t('family.changes.one', { title, when });
}

const describeChange = (change) =>
  i18n.t(`family.changes.${change.kind}`, {
    who: change.username,
    what: change.title && describeEvents(change),
  });

/** The group's changes, fetched again after each. Undefined until there is a reply, null if none came. */
function useChanges(group, revisions) {
  const dispatch = useDispatch();
  const { isLive } = useSelector(selectAccount);
  const [changes, setChanges] = useState();
  useEffect(() => {
    let isWanted = true;
    const load = () =>
      dispatch(getChanges({ id: group.id })).then(
        (reply) => isWanted && setChanges(reply.changes),
        () => isWanted && setChanges((known) => known ?? null),
      );
    const timer = setTimeout(load, SETTLE_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [dispatch, group.id, revisions, isLive]);
  return changes;
}

export default function RecentChanges({ group }) {
  const { t } = useTranslation();
  const commit = useCommitEdit();
  const names = useSelector(selectTimetableNames);
  const timetables = useSelector(selectSharedTimetables, shallowEqual);
  const changes = useChanges(group, timetables.map(({ sync }) => sync.revision).join());
  const [showsAll, setShowsAll] = useState(false);
  const timetableOf = ({ timetableId }) => timetables.find(({ id }) => id === timetableId);
  const listed = changes?.filter(timetableOf) ?? [];
  const emptyKey = changes ? 'none' : changes === null ? 'unavailable' : 'loading';

  function restore(change, events) {
    const add = restoredEvents(events, timetableOf(change), newId);
    commit({ changes: { [change.timetableId]: { add } } }, t('family.changes.restored'));
  }

  return (
    <Section title={t('family.changes.title')}>
      {listed.slice(0, showsAll ? undefined : FIRST_SHOWN).map((change) => {
        const missing = stillMissing(change.events ?? [], timetableOf(change));
        return (
          <ListRow
            key={change.id}
            label={describeChange(change)}
            detail={joinParts(names[change.timetableId], describeMoment(change.at))}
          >
            {missing.length ? (
              <Button
                kind="plain"
                compact
                label={t('family.changes.restore')}
                onPress={() => restore(change, missing)}
              />
            ) : null}
          </ListRow>
        );
      })}
      {listed.length === 0 ? (
        <Text size="small" color="muted">
          {t(`family.changes.${emptyKey}`)}
        </Text>
      ) : null}
      {listed.length > FIRST_SHOWN && !showsAll ? (
        <Button
          kind="plain"
          compact
          label={t('family.changes.more')}
          onPress={() => setShowsAll(true)}
        />
      ) : null}
    </Section>
  );
}
