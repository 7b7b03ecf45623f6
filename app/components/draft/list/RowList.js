import { groupBy } from '@weekly-timetable/core';
import { useDeferredValue, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GAP } from '../../../context/theme';
import { HEADER_KEY, createItemHeights } from './itemHeights';
import LessonRow from './LessonRow';
import SubjectHeader from './SubjectHeader';
import TimetableChoice from './TimetableChoice';

const SETTLING_MS = [150, 500];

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
export default function RowList({ draft, preview, view, header, footer }) {
  const { shown, subjects, markedIds, selecting, focusId } = view;
  const items = useMemo(
    () => [
      ...listChoices(draft, preview.included, shown),
      ...subjects.flatMap((subject) => [
        { key: subject.key, subject },
        ...subject.entries.map((entry) => ({ key: entry.row.id, entry })),
      ]),
    ],
    [draft, preview.included, shown, subjects],
  );

  const isOpening = useDeferredValue(false, true);
  const list = useRef(null);
  const [{ measure, getItemLayout }] = useState(createItemHeights);
  const reveal = useEffectEvent((id) => {
    const index = items.findIndex(({ key }) => key === id);
    if (index >= 0) list.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });
  useEffect(() => {
    if (!focusId) return;
    reveal(focusId);
    // The first jump is to a guessed place; these correct it as the rows there are measured.
    const timers = SETTLING_MS.map((delay) => setTimeout(() => reveal(focusId), delay));
    return () => timers.forEach(clearTimeout);
  }, [focusId]);

  function contentOf({ choice, subject, entry }) {
    if (choice) return <TimetableChoice choice={choice} onShow={view.show} />;
    if (subject)
      return <SubjectHeader subject={subject} selecting={selecting} onPress={view.pressSubject} />;
    return (
      <LessonRow
        entry={entry}
        isMarked={markedIds.includes(entry.row.id)}
        isNew={preview.staying.length > 0 && !entry.kind}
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
      renderItem={({ item }) => <View onLayout={measure(item.key)}>{contentOf(item)}</View>}
      initialNumToRender={7}
      maxToRenderPerBatch={6}
      windowSize={9}
      getItemLayout={getItemLayout}
      ListHeaderComponent={<View onLayout={measure(HEADER_KEY)}>{header}</View>}
      ListFooterComponent={isOpening ? null : footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GAP, paddingBottom: 8 },
});
