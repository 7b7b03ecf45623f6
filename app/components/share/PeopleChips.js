import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import Chip from '../ui/Chip';

/** Who is compared. A chosen person's dot is the colour of their line in the chart. */
export default function PeopleChips({ people, onToggle }) {
  const { colors } = useTheme();
  return (
    <View style={styles.chips}>
      {people.map(({ id, name, color, isCompared }) => (
        <Chip
          key={id}
          role="checkbox"
          aria-checked={isCompared}
          label={name}
          dot={isCompared ? color : colors.border}
          onPress={() => onToggle({ [id]: !isCompared })}
          style={[
            styles.chip,
            isCompared
              ? { borderColor: color }
              : { borderColor: colors.border, backgroundColor: colors.background },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: { borderWidth: 1.5 },
});
