import './util/schemaSetup';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import Launch from './Launch';
import './store/reminders/background';
import './store/widgets/background';
// These note the address and the time zone at launch, so they cannot wait for their first use.
import './util/links/incomingLinks';
import './util/time/zoneChange';

preventAutoHideAsync();
registerRootComponent(Launch);
