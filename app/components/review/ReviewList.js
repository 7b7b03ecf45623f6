import { groupBy } from '@weekly-timetable/core';
import { useDeferredValue, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { GAP } from '../../context/theme';
import LessonRow from './LessonRow';
import SubjectHeader from './SubjectHeader';
import TimetableChoice from './TimetableChoice';

function listChoices(draft, included, shown) {
  if (draft.timetables.length < 2) return [];
  const rowsOf = groupBy(draft.rows, ({ timetable }) => timetable);
  const chosen = new Set(included);
  return draft.timetables.map(({ name }, index) => ({
    key: `timetable ${index}`,
    choice: {
      index,
      name,
      size: rowsOf.get(index)?.length ?? 0,
      included: chosen.has(index),
      shown: index === shown,
    },
  }));
}

/** A backup's timetables, then the shown one's subjects, each above its rows. */
export default function ReviewList({ draft, review, view, header, footer }) {
  const { shown, subjects, markedIds, selecting, focusId } = view;
  const items = useMemo(
    () => [
      ...listChoices(draft, review.included, shown),
      ...subjects.flatMap((subject) => [
        { key: subject.key, subject },
        ...subject.entries.map((entry) => ({ key: entry.row.id, entry })),
      ]),
    ],
    [draft, review.included, shown, subjects],
  );

  const isOpening = useDeferredValue(false, true);
  const list = useRef(null);
  const retry = useRef(null);
  const reveal = (id) => {
    const index = items.findIndex(({ key }) => key === id);
    if (index >= 0) list.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  };
  // A row that is not drawn yet has no position: go near it, let it draw, and ask again.
  const approach = ({ index, averageItemLength }) => {
    list.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
    retry.current = setTimeout(() => reveal(items[index].key), 60);
  };
  const follow = useEffectEvent(reveal);
  useEffect(() => {
    follow(focusId);
    return () => clearTimeout(retry.current);
  }, [focusId]);

  function renderItem({ item: { choice, subject, entry } }) {
    if (choice) return <TimetableChoice choice={choice} onShow={view.show} />;
    if (subject)
      return <SubjectHeader subject={subject} selecting={selecting} onPress={view.pressSubject} />;
    return (
      <LessonRow
        entry={entry}
        isMarked={markedIds.includes(entry.row.id)}
        isNew={review.staying.length > 0 && !entry.kind}
        selecting={selecting}
        onPress={view.pressRow}
      />
    );
  }

  return (
    <FlatList
      ref={list}
      testID="preview-rows"
      data={items}
      renderItem={renderItem}
      initialNumToRender={7}
      maxToRenderPerBatch={6}
      windowSize={15}
      onScrollToIndexFailed={approach}
      ListHeaderComponent={header}
      ListFooterComponent={isOpening ? null : footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GAP, paddingBottom: 8 },
});
