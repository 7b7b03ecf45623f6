import { FlashList } from '@shopify/flash-list';
import { groupBy } from '@weekly-timetable/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, useTheme } from '../../../context/theme';
import ReadsLeft from '../../photo/ReadsLeft';
import ListRow from '../../ui/ListRow';
import LessonRow from './LessonRow';
import ListIntro from './ListIntro';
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
export default function RowList({ draft, preview, view, tools }) {
  const { colors } = useTheme();
  const { shown, subjects, markedIds, selecting, focusId } = view;
  const items = [
    ...listChoices(draft, preview.included, shown),
    ...subjects.flatMap((subject) => [
      { key: subject.key, subject },
      ...subject.entries.map((entry) => ({ key: entry.row.id, entry })),
    ]),
  ];

  const list = useRef(null);
  const reveal = useEffectEvent((id) => {
    const index = items.findIndex(({ key }) => key === id);
    if (index >= 0) list.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });
  useEffect(() => reveal(focusId), [focusId]);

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

  const toolRows = (
    <View style={[styles.tools, { borderColor: colors.border }]}>
      {Object.values(tools).map((tool) => (
        <ListRow key={tool.label} {...tool} />
      ))}
      {draft.source === 'photo' ? <ReadsLeft /> : null}
    </View>
  );

  return (
    <FlashList
      ref={list}
      testID="preview-rows"
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ choice, subject }) => (choice ? 'choice' : subject ? 'subject' : 'row')}
      renderItem={({ item }) => contentOf(item)}
      // Rows within this distance are not recycled, so a usual week keeps its order for Tab.
      drawDistance={3000}
      // A question that appears above the rows has to be seen, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<ListIntro draft={draft} preview={preview} view={view} tools={tools} />}
      ListFooterComponent={selecting ? null : toolRows}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GAP, paddingBottom: 8 },
  tools: { marginTop: 12, paddingHorizontal: 10, borderTopWidth: StyleSheet.hairlineWidth },
});
