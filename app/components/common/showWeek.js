import { StackActions } from '@react-navigation/native';

/** Closes whatever is open above the drawer, and shows Week. */
export function showWeek(navigation) {
  // Only a screen inside the drawer has a parent.
  const stack = navigation.getParent() ?? navigation;
  // There is no state yet when a tap on a widget starts the app.
  const { routes, index } = stack.getState() ?? {};
  // Naming the screen redraws the whole drawer twice.
  const isWeekBelow = index > 0 && !routes[0].state?.index;
  stack.dispatch(
    isWeekBelow ? StackActions.popToTop() : StackActions.popTo('Home', { screen: 'Week' }),
  );
}
