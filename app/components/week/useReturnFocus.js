import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** `[id, remember]`: the event whose block opened an editor, once Week is on top again. */
export function useReturnFocus() {
  const isOnTop = useIsFocused();
  const [openedId, remember] = useState(null);
  const [wasOnTop, setWasOnTop] = useState(isOnTop);
  const [returnedId, setReturnedId] = useState(null);
  if (isOnTop !== wasOnTop) {
    setWasOnTop(isOnTop);
    setReturnedId(isOnTop ? openedId : null);
    if (isOnTop) remember(null);
  }
  return [returnedId, remember];
}
