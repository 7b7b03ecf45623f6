import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

const topRouteOf = (navigation) => navigation.getRootState().routes.at(-1).key;

/** For what lies above all screens: calls `close` if a link or a reminder brings up another. */
export function useCloseOnNavigation(isOpen, close) {
  const navigation = useNavigation();
  const closeNow = useEffectEvent(close);
  useEffect(() => {
    if (!isOpen) return;
    const openedOver = topRouteOf(navigation);
    return navigation.addListener('state', () => {
      if (topRouteOf(navigation) !== openedOver) closeNow();
    });
  }, [isOpen, navigation]);
}
