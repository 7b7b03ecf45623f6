import { nextProblem } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useTheme } from '../../context/theme';
import Screen from '../ui/Screen';
import ListIntro from './ListIntro';
import OpenSheet from './OpenSheet';
import Panes from './Panes';
import ReviewList from './ReviewList';
import SaveBar from './SaveBar';
import SelectionBar from './SelectionBar';
import Summary from './Summary';
import ToolList from './ToolList';
import { useHeaderActions } from './useHeaderActions';
import { useReviewView } from './useReviewView';
import { useTools } from './useTools';

const TABLET_WIDTH = 720;

export default function DraftReview({ draft, review }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isWide = useWindowDimensions().width >= TABLET_WIDTH;
  const view = useReviewView(review);
  const tools = useTools(draft, view);
  useHeaderActions(tools);

  const footer = view.selecting ? (
    <SelectionBar view={view} />
  ) : (
    <SaveBar draft={draft} review={review} onOpen={view.open} />
  );
  const hasProblem = !view.selecting && Boolean(nextProblem(review));

  return (
    <Screen title={t('review.title')} fill footer={footer}>
      <View style={[styles.body, isWide && styles.sideBySide, { borderColor: colors.border }]}>
        <Panes
          draftId={draft.id}
          isWide={isWide}
          entries={view.entries}
          staying={review.staying}
          markedIds={view.markedIds}
          onPick={view.pick}
          onAdd={view.shown === undefined ? undefined : view.addAt}
        />
        <View style={styles.fill}>
          <Summary
            counts={review.counts}
            onNextProblem={hasProblem && (() => view.showNextProblem())}
          />
          <ReviewList
            draft={draft}
            review={review}
            view={view}
            header={<ListIntro draft={draft} review={review} view={view} />}
            footer={
              view.selecting ? null : (
                <ToolList tools={tools} showsReads={draft.source === 'photo'} />
              )
            }
          />
        </View>
      </View>
      {view.sheet ? <OpenSheet draft={draft} review={review} view={view} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, borderBottomWidth: StyleSheet.hairlineWidth },
  sideBySide: { flexDirection: 'row' },
});
