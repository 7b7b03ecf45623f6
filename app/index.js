import './util/schemaSetup';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import Launch from './Launch';
import './store/reminders/background';
import './store/widgets/background';

preventAutoHideAsync();
registerRootComponent(Launch);
