// All of the app's own code that Week does without. It is one chunk, because Expo adds whatever two
// chunks share to the first load.
export * from './screens/lazyScreens';
export { default as MonthCalendar } from './components/ui/MonthCalendar';
export { calendarDraft } from './components/files/calendarDraft';
export { sheetDraft } from './components/files/sheetDraft';
export { default as DayGestures } from './components/week/gestures/DayGestures';
export { GestureHandlerRootView } from 'react-native-gesture-handler';
