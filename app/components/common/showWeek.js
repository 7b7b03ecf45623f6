import { StackActions } from '@react-navigation/native';

/** Closes whatever is open above the drawer, and shows Week. */
export function showWeek(navigation) {
  // Only a screen inside the drawer has a parent.
  const stack = navigation.getParent() ?? navigation;
  stack.dispatch(StackActions.popTo('Home', { screen: 'Week' }));
}
