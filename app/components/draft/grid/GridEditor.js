import { useNavigation } from '@react-navigation/native';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { GAP } from '../../../context/theme';
import { selectDraftPhotos } from '../../../store/draft';
import Button from '../../ui/Button';
import IconButton from '../../ui/IconButton';
import Screen from '../../ui/Screen';
import Text from '../../ui/Text';
import { useKeepFocusInView } from '../../ui/useKeepFocusInView';
import Tabs from '../Tabs';
import { useHeaderActions } from '../useHeaderActions';
import GridSettings from './GridSettings';
import GridStage from './GridStage';
import LessonTools from './LessonTools';
import LineTools from './LineTools';
import { aroundGrid, aroundLesson, heightFor, wholePage } from './stageOf';
import { useGridTools } from './useGridTools';

const PANELS = { table: GridSettings, lines: LineTools, lessons: LessonTools };

export default function GridEditor({ draft, photoId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const window = useWindowDimensions();
  const keepFocusInView = useKeepFocusInView();
  const photo = useSelector(selectDraftPhotos)[photoId];
  const tools = useGridTools(draft, photoId);
  const [zoomedOn, setZoomedOn] = useState(null);
  useHeaderActions();

  const { table } = tools.page;
  const { tab } = tools.selection;
  const Panel = PANELS[tab];
  const frame = zoomedOn ?? wholePage(table);
  const rows = tools.lessons.filter(({ checked }) => checked !== false);
  const days = new Set(rows.map(({ day }) => day).filter(Boolean)).size;
  const isWide = window.width > window.height;

  const footer = (
    <View style={styles.footer}>
      <Text role="status" aria-live="polite" bold style={styles.fill}>
        {rows.length
          ? t('draft.grid.found', {
              count: rows.length,
              days: t('draft.grid.dayCount', { count: days }),
            })
          : t('draft.grid.nothing')}
      </Text>
      <Button label={t('actions.done')} onPress={() => navigation.goBack()} style={styles.done} />
    </View>
  );
  return (
    <Screen title={t('draft.grid.title')} fill footer={footer}>
      <View style={[styles.fill, isWide && styles.sideBySide]}>
        <View
          style={isWide ? styles.wide : [styles.above, { height: heightFor(frame, window.width) }]}
        >
          <GridStage
            {...tools}
            photo={photo}
            frame={zoomedOn && tools.lesson ? aroundLesson(table, tools.lesson) : frame}
            rows={rows}
          />
        </View>
        <View style={styles.fill}>
          <View style={styles.bar}>
            <View style={styles.fill}>
              <Tabs
                names={Object.keys(PANELS)}
                labelOf={(name) => t(`draft.grid.tab.${name}`)}
                value={tab}
                onChange={tools.onTab}
              />
            </View>
            <IconButton
              icon={zoomedOn ? ZoomOut : ZoomIn}
              label={t(zoomedOn ? 'draft.photo.zoomOut' : 'draft.photo.zoomIn')}
              onPress={() => setZoomedOn(zoomedOn ? null : aroundGrid(table))}
              size={20}
            />
          </View>
          <ScrollView
            {...keepFocusInView}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.tools}
          >
            <Text size="small" color="muted">
              {t(`draft.grid.help.${tab}`)}
            </Text>
            <Panel {...tools} />
          </ScrollView>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  bar: { flexDirection: 'row', paddingRight: 4 },
  wide: { flex: 1.5 },
  above: { minHeight: '25%', maxHeight: '58%' },
  tools: { paddingHorizontal: GAP, paddingVertical: 8, gap: 8 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  done: { minWidth: '36%' },
});
