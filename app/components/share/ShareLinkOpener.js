import { useNavigation } from '@react-navigation/native';
import { CodedError, decodeShareLink } from '@weekly-timetable/core';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { refreshFriend } from '../../store/share';
import { onIncomingLink } from '../../util/links/incomingLinks';
import { shownLink } from '../../util/links/shownLink';
import { useShowError } from '../common/useShowError';

// Also with nothing after it: some apps drop a link's "#" part, or write the "#" as "%23".
const SHARE_PATH = /^[^?#]*\/s\/?($|[?#]|%23)/;

/** Opens a share link that starts the app, or reaches it while it runs. */
export default function ShareLinkOpener() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showError = useShowError('share');

  const open = useEffectEvent((incoming) => {
    const url = SHARE_PATH.test(incoming) ? incoming : shownLink.read();
    if (!url) return;
    try {
      const timetable = decodeShareLink(url);
      // The screen keeps it too, but a reload may come before the screen has loaded.
      shownLink.keep(url);
      dispatch(refreshFriend(timetable));
      navigation.navigate('SharedWeek', { timetable }, { pop: true });
    } catch (error) {
      showError(error.code === 'notShareLink' ? new CodedError('damagedLink') : error);
    }
  });
  useEffect(() => onIncomingLink((url) => open(url)), []);
  return null;
}
