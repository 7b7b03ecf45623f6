import { useLayoutEffect, useRef, useState } from 'react';
import { Dimensions, View } from 'react-native';

/**
 * A view whose content is `children(size)`. It is measured before it is first painted, so the
 * content is drawn once and never at a guessed size.
 */
export default function Measured({ style, children }) {
  const view = useRef(null);
  const [size, setSize] = useState(null);
  const resize = ({ width, height }) => {
    const next = { width: Math.round(width), height: Math.round(height) };
    // A browser measures a covered screen as empty.
    if (!next.width) return setSize((known) => known ?? Dimensions.get('window'));
    setSize((known) =>
      known?.width === next.width && known.height === next.height ? known : next,
    );
  };
  useLayoutEffect(() => resize(view.current?.getBoundingClientRect?.() ?? {}), []);

  return (
    <View ref={view} style={style} onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}>
      {size ? children(size) : null}
    </View>
  );
}
