import { nextProblem } from '@weekly-timetable/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useTheme } from '../../context/theme';
import Screen from '../ui/Screen';
import OpenSheet from './sheets/OpenSheet';
import Panes from './panes/Panes';
import RowList from './list/RowList';
import SaveBar from './SaveBar';
import SelectionBar from './SelectionBar';
import Summary from './Summary';
import { useHeaderActions } from './useHeaderActions';
import { useDraftView } from './useDraftView';
import { useTools } from './useTools';

const TABLET_WIDTH = 720;

function DraftPreview({ draft, preview }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isWide = useWindowDimensions().width >= TABLET_WIDTH;
  const view = useDraftView(preview);
  const tools = useTools(draft, view);
  useHeaderActions(tools);

  const footer = view.selecting ? (
    <SelectionBar view={view} />
  ) : (
    <SaveBar draft={draft} preview={preview} onOpen={view.open} />
  );
  const hasProblem = !view.selecting && Boolean(nextProblem(preview));

  return (
    <Screen title={t('draft.title')} fill footer={footer}>
      <View style={[styles.body, isWide && styles.sideBySide, { borderColor: colors.border }]}>
        <Panes
          draft={draft}
          shownIndex={view.shown}
          isWide={isWide}
          entries={view.entries}
          preview={preview}
          onAddUnused={view.addUnused}
          markedIds={view.markedIds}
          onPick={view.pick}
          onAdd={view.shown === undefined ? undefined : view.addAt}
        />
        <View style={styles.fill}>
          <Summary preview={preview} onNextProblem={hasProblem && (() => view.showNextProblem())} />
          <RowList draft={draft} preview={preview} view={view} tools={tools} />
        </View>
      </View>
      {view.sheet ? <OpenSheet draft={draft} preview={preview} view={view} /> : null}
    </Screen>
  );
}

// Under Fix the grid, drawing it again would be most of the cost of each change.
export default memo(DraftPreview, (_, { isCovered }) => isCovered);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, borderBottomWidth: StyleSheet.hairlineWidth },
  sideBySide: { flexDirection: 'row' },
});
