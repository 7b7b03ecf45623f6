import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme } from '../../../context/theme';
import Button from '../../ui/Button';
import Text from '../../ui/Text';

/** Something to answer once for many rows. The first of `answers` is the likely one, unless `isOpen`. */
export default function Question({ title, message, answers, isOpen, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.warningTint }]}>
      {title ? <Text bold>{title}</Text> : null}
      <Text size="small">{message}</Text>
      <View style={styles.answers}>
        {answers.map((answer, index) => (
          <Button
            key={index}
            compact
            kind={index || isOpen ? 'secondary' : 'primary'}
            style={[styles.answer, (index > 0 || isOpen) && { backgroundColor: colors.background }]}
            {...answer}
          />
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 12, borderRadius: RADIUS },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 6 },
  answer: { flexGrow: 1, maxWidth: '100%' },
});
