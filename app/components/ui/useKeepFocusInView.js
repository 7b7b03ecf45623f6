import { useRef } from 'react';

/** For a field's label above it, and its error below. */
const LINE_HEIGHT = 32;

/** Props for a ScrollView, which bring the focused field back when the keyboard comes to cover it. */
export function useKeepFocusInView() {
  const scroller = useRef(null);
  const focused = useRef(null);
  function showFocused() {
    if (!focused.current || !scroller.current) return;
    const [field, frame, content] = [
      focused.current,
      scroller.current.getNativeScrollRef(),
      scroller.current.getInnerViewRef(),
    ].map((view) => view.getBoundingClientRect());
    if (field.bottom + LINE_HEIGHT <= frame.bottom) return;
    const y = Math.max(0, field.top - content.top - LINE_HEIGHT);
    scroller.current.scrollTo({ y, animated: false });
  }
  return {
    ref: scroller,
    onFocus: ({ target }) => (focused.current = target),
    onBlur: () => (focused.current = null),
    onLayout: showFocused,
  };
}
