import { useKeepAwake } from 'expo-keep-awake';
import { useWindowDimensions } from 'react-native';
import { GAP, READABLE_WIDTH } from '../../context/theme';
import { useFullBrightness } from '../../util/brightness/useFullBrightness';
import ShareCode from './ShareCode';

// The rest of the height is the header's and the buttons'.
const SHARE_OF_HEIGHT = 0.55;

/** The code as large as the screen allows, which stays awake and at full brightness for it. */
export default function BrightCode({ code }) {
  const { width, height } = useWindowDimensions();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useFullBrightness();
  const size = Math.floor(Math.min(width - GAP, height * SHARE_OF_HEIGHT, READABLE_WIDTH));
  return <ShareCode code={code} size={size} />;
}
