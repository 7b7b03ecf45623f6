import { createDrawerNavigator } from '@react-navigation/drawer';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coffee from 'lucide-react-native/icons/coffee';
import Clock from 'lucide-react-native/icons/clock';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import AppFrame from '../components/shell/AppFrame';
import BackButton from '../components/shell/BackButton';
import DrawerMenu from '../components/shell/DrawerMenu';
import MenuButton from '../components/shell/MenuButton';
import OnlyWhileChosen from '../components/shell/OnlyWhileChosen';
import { lazy } from '../components/ui/lazy';
import ShareWeekButton from '../components/week/ShareWeekButton';
import TimetableSwitcher from '../components/week/TimetableSwitcher';
import WeekScreen from './WeekScreen';

// Not around the whole app, since Week would then wait for the gesture library.
const GestureRoot = lazy('GestureHandlerRootView');
const noLayout = ({ children }) => children;

const HEADER = {
  title: '',
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: 'System', fontWeight: '700', fontSize: 18 },
  headerShadowVisible: false,
};

const MENU = [
  { route: 'Week', icon: CalendarDays, labelKey: 'week.title' },
  { route: 'Today', icon: Clock, labelKey: 'today.title' },
  { route: 'Timetables', icon: Layers, labelKey: 'timetables.title' },
  { route: 'Reminders', icon: Bell, labelKey: 'menu.reminders' },
  { route: 'FreeTime', icon: Coffee, labelKey: 'share.free.title' },
  { route: 'Family', icon: Users, labelKey: 'family.title' },
  { route: 'Widgets', icon: LayoutGrid, labelKey: 'widgets.title' },
  { route: 'Settings', icon: Settings, labelKey: 'settings.title' },
];

const Home = createDrawerNavigator({
  drawerContent: (props) => <DrawerMenu entries={MENU} {...props} />,
  screenOptions: ({ navigation }) => ({
    ...HEADER,
    drawerType: 'front',
    drawerStyle: { width: 290 },
    headerLeft: () => <MenuButton onPress={navigation.openDrawer} />,
  }),
  screenLayout: ({ route, children }) => (
    <OnlyWhileChosen routeKey={route.key}>{children}</OnlyWhileChosen>
  ),
  screens: {
    Week: {
      screen: WeekScreen,
      // Week stays, to keep the place that it was scrolled to.
      layout: noLayout,
      options: { headerTitle: () => <TimetableSwitcher />, headerRight: () => <ShareWeekButton /> },
    },
    Timetables: lazy('TimetablesScreen'),
    Reminders: lazy('RemindersScreen'),
    FreeTime: lazy('FreeTimeScreen'),
    Family: lazy('FamilyScreen'),
    Widgets: lazy('WidgetsScreen'),
    Settings: lazy('SettingsScreen'),
  },
});

export const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <AppFrame>{children}</AppFrame>,
  screenOptions: ({ navigation }) => ({
    ...HEADER,
    headerLeft: () => <BackButton onPress={() => navigation.goBack()} />,
  }),
  screenLayout: ({ children }) => <GestureRoot>{children}</GestureRoot>,
  screens: {
    Home: { screen: Home, layout: noLayout, linking: '', options: { headerShown: false } },
    // An id for each event, so that a reminder tapped during an edit opens its own editor.
    EventEditor: {
      screen: lazy('EventEditorScreen'),
      getId: ({ params }) => params.eventId ?? 'new',
    },
    BulkEditor: lazy('BulkEditorScreen'),
    Today: lazy('TodayScreen'),
    QuickFill: lazy('QuickFillScreen'),
    TimetableEditor: lazy('TimetableEditorScreen'),
    ImportPreview: lazy('ImportPreviewScreen'),
    FixGrid: lazy('FixGridScreen'),
    PhotoImport: lazy('PhotoImportScreen'),
    Share: lazy('ShareScreen'),
    SavePicture: lazy('SavePictureScreen'),
    Scan: lazy('ScanScreen'),
    SharedWeek: lazy('SharedWeekScreen'),
    FreeWith: lazy('FreeTimeScreen'),
    Paywall: lazy('PaywallScreen'),
    SignIn: lazy('SignInScreen'),
    ChangePassword: lazy('ChangePasswordScreen'),
    NewRecoveryCode: lazy('NewRecoveryCodeScreen'),
    DeleteAccount: lazy('DeleteAccountScreen'),
    CreateGroup: lazy('CreateGroupScreen'),
    Invite: lazy('InviteScreen'),
  },
});
