import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { moveFocus } from '../../util/focus/moveFocus';

/**
 * Returns the focus to the block that opened an editor, once Week is on top again. Call `remember`
 * with its event's id, and give `openedRef` to the block of `openedId`.
 */
export function useReturnFocus() {
  const [openedId, setOpenedId] = useState(null);
  const openedRef = useRef(null);
  const isOwed = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (isOwed.current && openedRef.current) moveFocus(openedRef.current);
      isOwed.current = false;
    }, []),
  );

  function remember(id) {
    isOwed.current = true;
    setOpenedId(id);
  }
  return { openedId, openedRef, remember };
}
