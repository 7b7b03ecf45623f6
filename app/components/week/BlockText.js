import { StyleSheet, Text } from 'react-native';

/**
 * A block's words, as `fitBlockText` made them for the user's text size. They are one text, so
 * that if the estimate was short, the phone drops the last line and slices none.
 */
export default function BlockText({ block, color }) {
  const { titleText, detailText, fontSize, detailSize, letterSpacing, lineHeight } = block;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={block.lines}
      textBreakStrategy="simple"
      style={{ color, fontSize: detailSize, letterSpacing, lineHeight }}
    >
      <Text
        testID="block-title"
        style={[styles.title, { fontSize }, block.cancelled && styles.struck]}
      >
        {titleText}
      </Text>
      {detailText ? `\n${detailText}` : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise make the line higher, to align two sizes.
  title: { fontWeight: '600', verticalAlign: 'top' },
  struck: { textDecorationLine: 'line-through' },
});
