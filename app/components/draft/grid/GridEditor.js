import { useNavigation } from '@react-navigation/native';
import { readingOf } from '@weekly-timetable/core';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { GAP } from '../../../context/theme';
import { draftCorrected, selectDraftPhotos } from '../../../store/draft';
import Button from '../../ui/Button';
import IconButton from '../../ui/IconButton';
import Screen from '../../ui/Screen';
import Text from '../../ui/Text';
import { useKeepFocusInView } from '../../ui/useKeepFocusInView';
import Tabs from '../Tabs';
import { useHeaderActions } from '../useHeaderActions';
import GridSettings from './GridSettings';
import GridStage from './GridStage';
import LineTools from './LineTools';
import { aroundGrid, heightFor, wholePage } from './stageOf';

const FIRST_LINE = { axis: 'columns', index: 0 };

/** Fix the grid. Each change is a correction of the draft, so its rows follow and Undo works. */
export default function GridEditor({ draft, photoId, table }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const window = useWindowDimensions();
  const keepFocusInView = useKeepFocusInView();
  const photo = useSelector(selectDraftPhotos)[photoId];
  const [chosen, setSelection] = useState(null);
  const [zoomedOn, setZoomedOn] = useState(null);
  useHeaderActions();

  // Undo or Remove may have taken the chosen line away.
  const selection = chosen?.axis
    ? { ...chosen, index: Math.min(chosen.index, table[chosen.axis].length - 1) }
    : chosen;
  // The server's reply leaves out the headings, which only a change of the grid then keeps.
  const page = draft.pages[photoId];
  const reading = useMemo(() => (page.days.length ? page : readingOf(table)), [page, table]);
  const frame = zoomedOn ?? wholePage(table);
  const rows = draft.rows.filter((row) => row.reading?.photoId === photoId && row.reading.box);
  const days = new Set(rows.map(({ day }) => day).filter(Boolean)).size;
  const change = (next) =>
    dispatch(draftCorrected({ type: 'reread', photoId, ...readingOf(next) }));
  const tools = { table, selection, reading, onChange: change, onSelect: setSelection };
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
          <GridStage {...tools} photo={photo} frame={frame} rows={rows} />
        </View>
        <View style={styles.fill}>
          <View style={styles.bar}>
            <View style={styles.fill}>
              <Tabs
                names={['table', 'lines']}
                labelOf={(name) => t(`draft.grid.tab.${name}`)}
                value={selection ? 'lines' : 'table'}
                onChange={(name) => setSelection(name === 'lines' ? FIRST_LINE : null)}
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
              {t(selection ? 'draft.grid.linesHelp' : 'draft.grid.help')}
            </Text>
            {selection ? <LineTools {...tools} /> : <GridSettings {...tools} />}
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
