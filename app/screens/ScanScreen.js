import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { CodedError } from '@weekly-timetable/core';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileDown from 'lucide-react-native/icons/file-down';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ButtonRow from '../components/share/ButtonRow';
import CameraAccess from '../components/share/CameraAccess';
import FriendNameSheet from '../components/share/FriendNameSheet';
import PasteSheet from '../components/share/PasteSheet';
import Viewfinder from '../components/share/Viewfinder';
import { useCodeReader } from '../components/share/useCodeReader';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import { keepFriend, openReceived, refreshFriend } from '../store/share';
import { toastShown } from '../store/toast';
import { useCameraAccess } from '../util/camera';

/** What is scanned opens in Import preview, or with `forFriend` is kept for comparing. */
export default function ScanScreen({ route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const camera = useCameraAccess();
  const forFriend = route.params?.forFriend;
  const reader = useCodeReader(forFriend ? takeFriend : openPreview);
  const [unnamed, setUnnamed] = useState(null);
  const [isBroken, setBroken] = useState(false);
  const access = isBroken ? 'broken' : camera.access;

  function openPreview(timetable) {
    dispatch(openReceived(timetable));
    navigation.dispatch(StackActions.replace('ImportPreview'));
  }

  function takeFriend(timetable) {
    const { friend, outcome } = dispatch(refreshFriend(timetable));
    if (!friend) return setUnnamed(timetable);
    if (outcome === 'older') throw new CodedError('olderThanFriend', { friend: friend.name });
    dispatch(toastShown({ message: t(`share.friends.${outcome}`, { name: friend.name }) }));
    navigation.goBack();
  }

  function nameFriend(name) {
    dispatch(keepFriend(name, unnamed));
    navigation.goBack();
  }

  function dropUnnamed() {
    setUnnamed(null);
    reader.scanAgain();
  }

  const otherWays = [
    {
      icon: ImageIcon,
      label: t('share.scan.fromPicture'),
      busy: reader.isReadingPicture,
      onPress: reader.readPicture,
    },
    { icon: ClipboardPaste, label: t('share.scan.paste'), onPress: reader.readClipboard },
    ...(forFriend
      ? [{ icon: FileDown, label: t('share.scan.fromFile'), onPress: reader.readFile }]
      : []),
  ];
  const footer = (
    <>
      {reader.problem && !reader.isTyping ? <Notice tone="error" message={reader.problem} /> : null}
      <ButtonRow buttons={otherWays} />
    </>
  );

  return (
    <Screen
      title={t(forFriend ? 'share.friends.add' : 'share.scan.title')}
      fill={access === 'ready'}
      footer={footer}
    >
      {access === 'ready' && isFocused ? (
        <Viewfinder onCode={reader.readCode} onBroken={() => setBroken(true)} />
      ) : null}
      {access === 'ready' || access === 'checking' ? null : (
        <CameraAccess access={access} onAsk={camera.ask} />
      )}
      {reader.isTyping && isFocused ? (
        <PasteSheet error={reader.problem} onSubmit={reader.readText} onClose={reader.stopTyping} />
      ) : null}
      {unnamed ? (
        <FriendNameSheet timetable={unnamed} onSave={nameFriend} onClose={dropUnnamed} />
      ) : null}
    </Screen>
  );
}
