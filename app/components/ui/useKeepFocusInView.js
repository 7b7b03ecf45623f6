import { useRef } from 'react';

const LABEL_HEIGHT = 32;

/** Props for a ScrollView, which bring the focused field back when the keyboard shrinks the view. */
export function useKeepFocusInView() {
  const scroller = useRef(null);
  const focused = useRef(null);
  return {
    ref: scroller,
    onFocus: ({ target }) => (focused.current = target),
    onBlur: () => (focused.current = null),
    onLayout: () =>
      focused.current?.measureLayout(scroller.current.getInnerViewRef(), (_, y) =>
        scroller.current?.scrollTo({ y: Math.max(0, y - LABEL_HEIGHT), animated: false }),
      ),
  };
}
