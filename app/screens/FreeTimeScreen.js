import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import FreeWeek from '../components/share/FreeWeek';
import FriendList from '../components/share/FriendList';
import FriendNameSheet from '../components/share/FriendNameSheet';
import PeopleChips from '../components/share/PeopleChips';
import { usePeople } from '../components/share/usePeople';
import Button from '../components/ui/Button';
import EmptyState from '../components/ui/EmptyState';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import { keepFriend } from '../store/share';

/** From the menu, or with a `timetable` that has just been received and is not kept unless asked. */
export default function FreeTimeScreen({ route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const visitor = route.params?.timetable;
  const [isNaming, setNaming] = useState(false);
  const [keptId, setKeptId] = useState(null);
  const { people, toggle, isVisitorKept, hasOwn } = usePeople(visitor, keptId);
  const compared = people.filter(({ isCompared }) => isCompared);

  function keepVisitor(name) {
    setKeptId(dispatch(keepFriend(name, visitor)));
    setNaming(false);
  }

  const addFriend =
    visitor && !isVisitorKept
      ? { label: t('share.friends.keep'), onPress: () => setNaming(true) }
      : {
          label: t('share.friends.add'),
          onPress: () => navigation.navigate('Scan', { forFriend: true }),
        };

  return (
    <Screen title={t('share.free.title')} footer={<Button icon={UserPlus} {...addFriend} />}>
      {people.length ? <PeopleChips people={people} onToggle={toggle} /> : null}
      {compared.length && !hasOwn ? <Notice message={t('share.free.noneOfMine')} /> : null}
      {compared.length ? (
        <FreeWeek people={compared} />
      ) : (
        <EmptyState
          icon={Users}
          title={t('share.free.question')}
          message={t(people.length ? 'share.free.chooseSomeone' : 'share.free.nobody')}
        />
      )}
      <FriendList />
      {isNaming ? (
        <FriendNameSheet
          timetable={visitor}
          onSave={keepVisitor}
          onClose={() => setNaming(false)}
        />
      ) : null}
    </Screen>
  );
}
