import { useNavigation } from '@react-navigation/native';
import { compareWithReceived, findCopy } from '@weekly-timetable/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useChoose } from '../../context/choices';
import { chooseUpdate, selectFriendsToRestore } from '../../store/share';
import { selectTimetableNames } from '../../store/timetableNames';
import { selectTimetables } from '../../store/timetables';
import { joinParts } from '../../util/joinParts';
import Notice from '../ui/Notice';
import ButtonRow from './ButtonRow';

function CopyNotice({ received, index }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const copy = findCopy(useSelector(selectTimetables), received);
  const differs = useMemo(
    () => copy && compareWithReceived(copy, received).differences.length > 0,
    [copy, received],
  );
  if (!copy) return null;
  const action = {
    label: t('share.update.save'),
    onPress: () => dispatch(chooseUpdate(copy.id, index)),
  };
  return (
    <Notice
      message={t(differs ? 'share.update.haveCopy' : 'share.update.upToDate', { name: copy.name })}
      action={differs ? action : undefined}
    />
  );
}

function OtherUses({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const choose = useChoose();
  const filled = useSelector(selectTimetables).filter(({ events }) => events.length);
  const names = useSelector(selectTimetableNames);
  const offered = draft.timetables.map(({ received }) => received);
  if (offered.length > 1) {
    return offered.map(
      (received, index) => received && <CopyNotice key={index} received={received} index={index} />,
    );
  }
  if (!offered[0]) return null;

  async function chooseTimetable() {
    const id = await choose({
      title: t('share.update.which'),
      message: t('share.update.whichHint'),
      options: filled.map((each) => ({
        value: each.id,
        label: names[each.id],
        detail: each.familyGroupId ? t('timetables.shared') : undefined,
      })),
    });
    if (id) dispatch(chooseUpdate(id));
  }

  const buttons = [
    draft.source === 'qr' && {
      icon: Users,
      label: t('share.free.question'),
      onPress: () => navigation.navigate('FreeWith', { timetable: offered[0] }),
    },
    filled.length > 0 && {
      icon: RefreshCw,
      label: t('share.update.offer'),
      onPress: chooseTimetable,
    },
  ].filter(Boolean);
  return buttons.length ? <ButtonRow buttons={buttons} /> : null;
}

/** What else can be done with a code or a file besides saving it, and what else Save brings. */
export default function ReceivedActions({ draft }) {
  const { t } = useTranslation();
  const names = useSelector((state) =>
    joinParts(...selectFriendsToRestore(state, draft).map(({ name }) => name)),
  );
  return (
    <>
      <OtherUses draft={draft} />
      {names ? <Notice message={t('share.friends.inBackup', { names })} /> : null}
    </>
  );
}
