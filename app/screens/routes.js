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
import ShareWeekButton from '../components/week/ShareWeekButton';
import TimetableSwitcher from '../components/week/TimetableSwitcher';
import BulkEditorScreen from './BulkEditorScreen';
import ChangePasswordScreen from './ChangePasswordScreen';
import CreateGroupScreen from './CreateGroupScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import EventEditorScreen from './EventEditorScreen';
import FamilyScreen from './FamilyScreen';
import FreeTimeScreen from './FreeTimeScreen';
import FixGridScreen from './FixGridScreen';
import ImportPreviewScreen from './ImportPreviewScreen';
import InviteScreen from './InviteScreen';
import NewRecoveryCodeScreen from './NewRecoveryCodeScreen';
import PaywallScreen from './PaywallScreen';
import PhotoImportScreen from './PhotoImportScreen';
import QuickFillScreen from './QuickFillScreen';
import RemindersScreen from './RemindersScreen';
import ScanScreen from './ScanScreen';
import SettingsScreen from './SettingsScreen';
import ShareScreen from './ShareScreen';
import SharedWeekScreen from './SharedWeekScreen';
import SignInScreen from './SignInScreen';
import TimetableEditorScreen from './TimetableEditorScreen';
import TimetablesScreen from './TimetablesScreen';
import TodayScreen from './TodayScreen';
import WeekScreen from './WeekScreen';
import WidgetsScreen from './WidgetsScreen';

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
      layout: ({ children }) => children,
      options: { headerTitle: () => <TimetableSwitcher />, headerRight: () => <ShareWeekButton /> },
    },
    Timetables: TimetablesScreen,
    Reminders: RemindersScreen,
    FreeTime: FreeTimeScreen,
    Family: FamilyScreen,
    Widgets: WidgetsScreen,
    Settings: SettingsScreen,
  },
});

export const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <AppFrame>{children}</AppFrame>,
  screenOptions: ({ navigation }) => ({
    ...HEADER,
    headerLeft: () => <BackButton onPress={() => navigation.goBack()} />,
  }),
  screens: {
    Home: { screen: Home, linking: '', options: { headerShown: false } },
    // An id for each event, so that a reminder tapped during an edit opens its own editor.
    EventEditor: {
      screen: EventEditorScreen,
      getId: ({ params }) => params.eventId ?? 'new',
    },
    BulkEditor: BulkEditorScreen,
    Today: TodayScreen,
    QuickFill: QuickFillScreen,
    TimetableEditor: TimetableEditorScreen,
    ImportPreview: ImportPreviewScreen,
    FixGrid: FixGridScreen,
    PhotoImport: PhotoImportScreen,
    Share: ShareScreen,
    Scan: ScanScreen,
    SharedWeek: SharedWeekScreen,
    FreeWith: FreeTimeScreen,
    Paywall: PaywallScreen,
    SignIn: SignInScreen,
    ChangePassword: ChangePasswordScreen,
    NewRecoveryCode: NewRecoveryCodeScreen,
    DeleteAccount: DeleteAccountScreen,
    CreateGroup: CreateGroupScreen,
    Invite: InviteScreen,
  },
});
