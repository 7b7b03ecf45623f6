import { useNavigation } from '@react-navigation/native';
import { nextProblem } from '@weekly-timetable/core';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useChoose } from '../../context/choices';
import Screen from '../ui/Screen';
import HeaderActions from './HeaderActions';
import ListIntro from './ListIntro';
import OpenSheet from './OpenSheet';
import Panes from './Panes';
import ReviewList from './ReviewList';
import SaveBar from './SaveBar';
import SelectionBar from './SelectionBar';
import Summary from './Summary';
import ToolList from './ToolList';
import { useReviewView } from './useReviewView';
import { useTools } from './useTools';

const TABLET_WIDTH = 720;

export default function DraftReview({ draft, review }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choose = useChoose();
  const isWide = useWindowDimensions().width >= TABLET_WIDTH;
  const view = useReviewView(review);
  const tools = useTools(draft, view);

  useLayoutEffect(() => {
    const options = tools.map(({ onPress, ...tool }) => ({ ...tool, value: onPress }));
    const showTools = async () => (await choose({ title: t('review.tools.title'), options }))?.();
    navigation.setOptions({ headerRight: () => <HeaderActions onMore={showTools} /> });
  }, [navigation, choose, t, tools]);

  const footer = view.selecting ? (
    <SelectionBar view={view} />
  ) : (
    <SaveBar draft={draft} review={review} onChooseTarget={() => view.open({ type: 'target' })} />
  );
  const hasProblem = !view.selecting && Boolean(nextProblem(review));

  return (
    <Screen title={t('review.title')} fill footer={footer}>
      <View style={[styles.fill, isWide && styles.sideBySide]}>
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
  sideBySide: { flexDirection: 'row' },
});
