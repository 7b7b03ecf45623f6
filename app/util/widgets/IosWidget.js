/* global VStack, HStack, Spacer, Capsule */
/* global containerBackground, fixedSize, font, foregroundStyle, frame, layoutPriority */
/* global lineLimit, minimumScaleFactor, monospacedDigit, padding, widgetURL */
/* eslint react/jsx-no-undef: ["error", { "allowGlobals": true }] */

/**
 * Both iOS widgets. The directive compiles this function to text, which the widget extension runs
 * with @expo/ui's SwiftUI views as its globals: it can use no import, and no syntax that Babel
 * needs a helper for. `props` is empty while iOS draws a placeholder.
 */
export default function IosWidget(props, environment) {
  'widget';
  const muted = foregroundStyle({ type: 'hierarchical', style: 'secondary' });
  const caption = [font({ size: 13, weight: 'semibold' }), muted, lineLimit(1)];
  const detail = (lines) => [font({ size: 13 }), muted, lineLimit(lines)];
  const mark = (color, size) => <Capsule modifiers={[foregroundStyle(color), frame(size)]} />;

  const next = (event) => (
    <VStack alignment="leading" spacing={3}>
      <Text modifiers={[font({ size: 22, weight: 'bold' }), lineLimit(1), minimumScaleFactor(0.5)]}>
        {event.when}
      </Text>
      {mark(event.color, { width: 28, height: 4 })}
      <Text modifiers={[font({ size: 15, weight: 'semibold' }), lineLimit(2)]}>{event.title}</Text>
      {event.location ? <Text modifiers={detail(2)}>{event.location}</Text> : []}
    </VStack>
  );

  const row = (event, index) => (
    <HStack key={index} spacing={8} modifiers={[frame({ height: 22 })]}>
      {mark(event.color, { width: 4, height: 16 })}
      <Text
        modifiers={[
          font({ size: 14, weight: event.isUnderWay ? 'bold' : 'regular' }),
          monospacedDigit(),
          fixedSize(),
        ]}
      >
        {event.when}
      </Text>
      <Text modifiers={[font({ size: 14, weight: 'semibold' }), lineLimit(1), layoutPriority(1)]}>
        {event.title}
      </Text>
      <Spacer />
      {event.location ? <Text modifiers={detail(1)}>{event.location}</Text> : []}
    </HStack>
  );

  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        // The system adds margins only from iOS 17.
        padding({ all: environment.widgetContentMargins ? 0 : 16 }),
        containerBackground(environment.colorScheme === 'dark' ? '#1C1C1E' : '#FFFFFF', 'widget'),
        props.link ? widgetURL(props.link) : [],
      ].flat()}
    >
      {props.today ? <Text modifiers={[font({ size: 15 }), lineLimit(1)]}>{props.today}</Text> : []}
      <HStack>
        {props.heading ? <Text modifiers={caption}>{props.heading}</Text> : []}
        <Spacer />
        {props.more ? <Text modifiers={caption}>{props.more}</Text> : []}
      </HStack>
      {props.event ? next(props.event) : []}
      {props.rows ? props.rows.map(row) : []}
      {props.message ? <Text modifiers={[font({ size: 15 })]}>{props.message}</Text> : []}
      <Spacer minLength={0} />
    </VStack>
  );
}
