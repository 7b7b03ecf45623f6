import { addLine, nudgeLine, removeLine } from '@weekly-timetable/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../ui/Button';
import ChipChoice from '../../ui/ChipChoice';
import Pager from './Pager';

const AXES = ['columns', 'rows'];
const MOVES = {
  columns: [
    ['left', ArrowLeft, -1],
    ['right', ArrowRight, 1],
  ],
  rows: [
    ['up', ArrowUp, -1],
    ['down', ArrowDown, 1],
  ],
};

/** The buttons for a selected line, or for a tapped `point` where one could be added. */
export default function LineTools({ page: { table }, selection, onChange, onSelect }) {
  const { t } = useTranslation();
  const { axis, index, point } = selection;
  const tool = (key, icon, onPress, props) => (
    <Button
      key={key}
      kind="secondary"
      compact
      icon={icon}
      label={t(`draft.grid.${key}`)}
      onPress={onPress}
      style={styles.tool}
      {...props}
    />
  );
  function add(along, at) {
    const next = addLine(table, along, at);
    onChange(next);
    const added = next[along].findIndex((line) => !table[along].includes(line));
    if (added >= 0) onSelect({ axis: along, index: added });
  }
  if (point) {
    return (
      <View style={styles.row}>
        {AXES.map((along, side) => tool(`addHere.${along}`, Plus, () => add(along, point[side])))}
      </View>
    );
  }

  const lines = table[axis];
  const last = lines.length - 1;
  function nudge(direction) {
    const next = nudgeLine(table, axis, index, direction);
    onChange(next);
    // The far edge stays selected when it takes in or drops a step.
    if (index === last) onSelect({ axis, index: next[axis].length - 1 });
  }
  const beside =
    index < last ? (lines[index] + lines[index + 1]) / 2 : (lines[last - 1] + lines[last]) / 2;

  return (
    <>
      <ChipChoice
        options={AXES.map((value) => ({ value, label: t(`draft.grid.lines.${value}`) }))}
        value={axis}
        onChange={(value) => onSelect({ axis: value, index: 0 })}
      />
      <Pager
        of="line"
        index={index}
        count={lines.length}
        onChange={(next) => onSelect({ axis, index: next })}
      >
        {t('draft.grid.line', { number: index + 1, total: lines.length })}
      </Pager>
      <View style={styles.row}>
        {MOVES[axis].map(([key, icon, direction]) =>
          tool(`move.${key}`, icon, () => nudge(direction), { repeats: true }),
        )}
      </View>
      <View style={styles.row}>
        {tool('add', Plus, () => add(axis, beside))}
        {tool('remove', Trash, () => onChange(removeLine(table, axis, index)), {
          disabled: last < 2,
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  tool: { flexGrow: 1, flexBasis: 140 },
});
