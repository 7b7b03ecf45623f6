import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useChoose } from '../../context/choices';
import { friendKept, friendRemoved, selectFriends } from '../../store/share';
import { toastShown } from '../../store/toast';
import { joinParts } from '../../util/joinParts';
import { formatDate } from '../../util/time/format';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import FriendNameSheet from './FriendNameSheet';

export default function FriendList() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const choose = useChoose();
  const friends = useSelector(selectFriends);
  const [renamed, setRenamed] = useState(null);
  if (!friends.length) return null;

  async function showMenu(friend) {
    const action = await choose({
      title: friend.name,
      options: [
        { value: 'rename', label: t('share.friends.rename'), icon: Pencil },
        { value: 'remove', label: t('share.friends.remove'), icon: Trash, danger: true },
      ],
    });
    if (action === 'rename') setRenamed(friend);
    if (action !== 'remove') return;
    dispatch(friendRemoved(friend.id));
    const message = t('actions.deleted', { name: friend.name });
    dispatch(toastShown({ message, undo: { followUp: friendKept(friend) } }));
  }

  function rename(name) {
    dispatch(friendKept({ ...renamed, name }));
    setRenamed(null);
  }

  return (
    <Section title={t('share.friends.title')}>
      {friends.map((friend) => {
        const { name, share } = friend.timetable;
        const asOf =
          share?.at && t('share.friends.asOf', { date: formatDate(new Date(share.at * 1000)) });
        return (
          <ListRow key={friend.id} label={friend.name} detail={joinParts(name, asOf)}>
            <IconButton
              icon={Ellipsis}
              color="muted"
              label={t('share.friends.menu', { name: friend.name })}
              onPress={() => showMenu(friend)}
            />
          </ListRow>
        );
      })}
      {renamed ? (
        <FriendNameSheet friend={renamed} onSave={rename} onClose={() => setRenamed(null)} />
      ) : null}
    </Section>
  );
}
