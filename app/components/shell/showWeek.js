import { StackActions } from '@react-navigation/native';

/** Closes whatever is open above the drawer, and shows Week. */
export const showWeek = (navigation) =>
  navigation.dispatch(StackActions.popTo('Home', { screen: 'Week' }));
