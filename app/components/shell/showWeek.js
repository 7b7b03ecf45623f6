import { StackActions } from '@react-navigation/native';

/** Closes whatever is open above the drawer, and shows Week. */
export function showWeek(navigation) {
  const { routes, index } = navigation.getState();
  // Naming the screen redraws the whole drawer twice, which Save should not wait for.
  const isWeekBelow = index > 0 && !routes[0].state?.index;
  navigation.dispatch(
    isWeekBelow ? StackActions.popToTop() : StackActions.popTo('Home', { screen: 'Week' }),
  );
}
