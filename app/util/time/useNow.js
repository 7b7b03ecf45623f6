import { useEffect, useState } from 'react';
import { onForeground } from '../onForeground';

const MINUTE_MS = 60_000;

/** The time, renewed on each full minute and on return to the app. */
export function useNow() {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => onForeground(() => setNow(new Date())), []);
  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (Date.now() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}
