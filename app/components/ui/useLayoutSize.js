import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** `[size, onLayout]` for a view. Until it is measured, the size is the window's. */
export function useLayoutSize() {
  const window = useWindowDimensions();
  const [size, setSize] = useState(null);
  const onLayout = ({ nativeEvent: { layout } }) => {
    // A browser measures a covered screen as empty, which would lay it out twice for nothing.
    const isNew = layout.width !== size?.width || layout.height !== size?.height;
    if (layout.width > 0 && isNew) setSize(layout);
  };
  return [size ?? window, onLayout];
}
