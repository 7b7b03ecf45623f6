import { REMINDER_CAPACITY } from '@weekly-timetable/core';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL = 'reminders';
const SNOOZE = 'snooze';
// Android allows an app 500 alarms; the widgets and the background task need a few of them.
const ANDROID_CAPACITY = 450;

const isAndroid = Platform.OS === 'android';
const { CALENDAR, DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;

function triggerFor(weekday, min, { at, date }) {
  const time = { hour: Math.floor(min / 60), minute: min % 60 };
  // The library counts from Sunday, and we from Monday.
  if (!at) return { type: WEEKLY, weekday: (weekday % 7) + 1, ...time, channelId: CHANNEL };
  if (isAndroid || !date) return { type: DATE, date: at, channelId: CHANNEL };
  // Only iOS has this trigger. With no zone of its own it follows the phone's, like a weekly one.
  const [year, month, day] = date.split('-').map(Number);
  return { type: CALENDAR, year, month, day, ...time };
}

// Triggers come back in a different shape on each system, so a request carries its own details.
// It is one string because native dictionaries keep neither the order of keys nor whole numbers.
const readRequest = ({ identifier, content }) => ({
  id: identifier,
  ...JSON.parse(content.data?.record ?? '{}'),
});

async function getPermission() {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 says "denied" before it has ever asked, and "granted: true" while switched off.
  if (status !== 'granted') return canAskAgain && !granted ? 'askable' : 'denied';
  const channel = isAndroid && (await Notifications.getNotificationChannelAsync(CHANNEL));
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

function listen({ onRing, onResponse }) {
  function respond({ actionIdentifier, notification: { request, date } }) {
    Notifications.clearLastNotificationResponse();
    const snooze = actionIdentifier === SNOOZE;
    // Android leaves a notification in the tray when its button is pressed.
    if (snooze) Notifications.dismissNotificationAsync(request.identifier);
    // iOS gives the time in seconds, and Android in milliseconds.
    onResponse({ snooze, request: readRequest(request), rangAt: isAndroid ? date : date * 1000 });
  }

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const subscriptions = [
    Notifications.addNotificationReceivedListener(({ request }) => onRing(readRequest(request))),
    Notifications.addNotificationResponseReceivedListener(respond),
  ];
  const launchedBy = Notifications.getLastNotificationResponse();
  if (launchedBy) respond(launchedBy);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createExpoNotifier() {
  const armedSinceLaunch = new Set();
  return {
    capacity: isAndroid ? ANDROID_CAPACITY : REMINDER_CAPACITY,
    needsOpenPage: false,
    getPermission,
    listen,
    openSettings: () => Linking.openSettings(),

    /** Resolves to whether the user said no. */
    askIsRefused: async () => (await Notifications.requestPermissionsAsync()).status === 'denied',

    /** Android shows its permission prompt only once a channel exists. */
    async prepare({ channelName, snoozeLabel }) {
      if (isAndroid) {
        await Notifications.setNotificationChannelAsync(CHANNEL, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      // A button that does not open the app is not heard while the app is killed.
      await Notifications.setNotificationCategoryAsync(SNOOZE, [
        { identifier: SNOOZE, buttonTitle: snoozeLabel, options: { opensAppToForeground: true } },
      ]);
    },

    async schedule(id, weekday, min, details = {}) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        trigger: triggerFor(weekday, min, details),
        content: {
          title: details.title,
          body: details.body,
          sound: true,
          interruptionLevel: 'timeSensitive',
          ...(details.eventIds?.length > 0 && { categoryIdentifier: SNOOZE }),
          data: { record: JSON.stringify({ weekday, min, details }) },
        },
      });
      armedSinceLaunch.add(id);
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    // "Force stop" on Android drops the alarms but not this list, and nothing tells the app. So
    // what an earlier launch scheduled is listed without details, and gets scheduled again.
    async list() {
      const requests = (await Notifications.getAllScheduledNotificationsAsync()).map(readRequest);
      return requests.map(({ details, ...request }) =>
        isAndroid && !armedSinceLaunch.has(request.id) ? request : { ...request, details },
      );
    },
  };
}
