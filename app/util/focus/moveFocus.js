import { AccessibilityInfo } from 'react-native';

/** Moves the screen reader to a view. */
export const moveFocus = (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
