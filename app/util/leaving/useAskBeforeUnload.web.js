import { useEffect } from 'react';

/** While `hasUnsaved`, the browser asks before the tab is closed, reloaded or sent elsewhere. */
export function useAskBeforeUnload(hasUnsaved) {
  useEffect(() => {
    if (!hasUnsaved) return;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasUnsaved]);
}
