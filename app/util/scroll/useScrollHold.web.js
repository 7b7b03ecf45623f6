import { useEffect, useEffectEvent } from 'react';

/** While `isHeld()`, a finger does not scroll. A browser would otherwise cancel its gesture. */
export function useScrollHold(isHeld) {
  const hold = useEffectEvent((event) => isHeld() && event.preventDefault());
  useEffect(() => {
    const listener = (event) => hold(event);
    document.addEventListener('touchmove', listener, { passive: false });
    return () => document.removeEventListener('touchmove', listener);
  }, []);
}
