import { useWindowDimensions } from 'react-native';
import { formatTime } from '../../util/time/format';

const NOON = 12 * 60;

/** Wide enough for the longest time of this clock, so that rows which begin with one line up. */
export function useTimeWidth() {
  const { fontScale, width } = useWindowDimensions();
  return Math.min(0.35 * width, (formatTime(NOON).length > 5 ? 82 : 48) * fontScale);
}
