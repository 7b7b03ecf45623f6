import { useKeepAwake } from 'expo-keep-awake';
import Maximize from 'lucide-react-native/icons/maximize';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { GAP, READABLE_WIDTH } from '../../context/theme';
import { useFullBrightness } from '../../util/brightness/useFullBrightness';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import ProjectorView from './ProjectorView';
import ShareCode from './ShareCode';

// The rest of the height is for the header, the buttons and a glimpse of the choices.
const SHARE_OF_HEIGHT = 0.46;

/** The code as large as the screen allows, which stays awake and at full brightness for it. */
export default function BrightCode({ code, timetable }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [isProjecting, setProjecting] = useState(false);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useFullBrightness();
  const size = Math.floor(Math.min(width - 2 * GAP, height * SHARE_OF_HEIGHT, READABLE_WIDTH));
  return (
    <View style={styles.block}>
      <ShareCode code={code} size={size} />
      <ListRow
        bold
        label={timetable.name}
        detail={t('share.contents', { count: timetable.events.length })}
      >
        <IconButton
          icon={Maximize}
          label={t('share.fullScreen')}
          onPress={() => setProjecting(true)}
        />
      </ListRow>
      {isProjecting ? <ProjectorView code={code} onClose={() => setProjecting(false)} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 4, marginVertical: -GAP + 4 },
});
