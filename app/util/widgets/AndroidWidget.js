import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { WEEK_LINK } from './link';
import { WIDGET_PADDING, WIDGET_RADIUS } from './look';

const spoken = ({ when, title, location }) => [when, title, location].filter(Boolean).join(', ');

/** Both Android widgets. The library calls this as a plain function, so it can use no hook. */
export default function AndroidWidget({ face, colors, rowHeight }) {
  const { today, heading, more, event, rows = [], message } = face;
  const line = (text, style, maxLines = 1) =>
    text ? (
      <TextWidget {...{ text, maxLines }} truncate="END" style={{ color: colors.text, ...style }} />
    ) : null;
  const muted = { fontSize: 13, color: colors.muted };
  const mark = (backgroundColor, size) => (
    <FlexWidget style={{ ...size, backgroundColor, borderRadius: 2 }} />
  );
  // A widget is a picture to Android, so a screen reader knows only this.
  const label = [today, heading, event && spoken(event), ...rows.map(spoken), more, message];

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: WEEK_LINK }}
      accessibilityLabel={label.filter(Boolean).join('. ')}
      style={{ ...styles.widget, backgroundColor: colors.ground }}
    >
      {today ? (
        <FlexWidget style={{ ...styles.row, height: rowHeight }}>
          {line(today, { fontSize: 15 })}
        </FlexWidget>
      ) : null}
      {heading ? (
        <FlexWidget style={{ ...styles.row, height: rowHeight }}>
          <FlexWidget style={styles.stretch}>{line(heading, { ...muted, ...bold })}</FlexWidget>
          {line(more, { ...muted, ...bold })}
        </FlexWidget>
      ) : null}
      {event ? (
        <FlexWidget style={styles.event}>
          {line(event.when, { fontSize: 20, ...bold }, 2)}
          {mark(event.color, { width: 28, height: 4, marginVertical: 3 })}
          {line(event.title, { fontSize: 15, ...bold }, 2)}
          {line(event.location, muted, 2)}
        </FlexWidget>
      ) : null}
      {rows.map(({ color, when, title, location, isUnderWay }, index) => (
        <FlexWidget key={index} style={{ ...styles.row, height: rowHeight }}>
          {mark(color, { width: 4, height: 16 })}
          {line(when, { fontSize: 14, marginHorizontal: 8, ...(isUnderWay && bold) })}
          {line(title, { fontSize: 14, ...bold })}
          {location ? <FlexWidget style={styles.place}>{line(location, muted)}</FlexWidget> : null}
        </FlexWidget>
      ))}
      {line(message, { fontSize: 15 }, 3)}
    </FlexWidget>
  );
}

const bold = { fontWeight: 'bold' };

const styles = {
  widget: {
    width: 'match_parent',
    height: 'match_parent',
    padding: WIDGET_PADDING,
    borderRadius: WIDGET_RADIUS,
  },
  row: { width: 'match_parent', flexDirection: 'row', alignItems: 'center' },
  event: { width: 'match_parent' },
  stretch: { width: 0, flex: 1 },
  place: { width: 0, flex: 1, alignItems: 'flex-end', marginLeft: 8 },
};
