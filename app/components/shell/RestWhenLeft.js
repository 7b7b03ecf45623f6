import { useNavigationState } from '@react-navigation/native';
import { Activity } from 'react';

/**
 * The drawer keeps every screen that has been opened, and each would be redrawn on every edit.
 * Resting, a screen keeps what was typed, and catches up when it is shown again.
 */
export default function RestWhenLeft({ routeKey, children }) {
  const isChosen = useNavigationState(({ routes, index }) => routes[index].key === routeKey);
  return <Activity mode={isChosen ? 'visible' : 'hidden'}>{children}</Activity>;
}
