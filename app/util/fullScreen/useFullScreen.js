import { useEffect } from 'react';
import { StatusBar } from 'react-native';

/** Hides the system's own bar while mounted. */
export function useFullScreen() {
  useEffect(() => {
    const entry = StatusBar.pushStackEntry({ hidden: true });
    return () => StatusBar.popStackEntry(entry);
  }, []);
}
