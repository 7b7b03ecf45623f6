import { useNavigationState } from '@react-navigation/native';

/**
 * The drawer keeps every screen that has been opened, and would redraw each on every edit. Inside
 * this, a screen is drawn afresh each time it is chosen, so it always shows the present.
 */
export default function OnlyWhileChosen({ routeKey, children }) {
  const isChosen = useNavigationState(({ routes, index }) => routes[index].key === routeKey);
  return isChosen ? children : null;
}
