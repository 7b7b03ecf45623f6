// The part of expo-notifications that the app uses, over the simulated phone. Triggers pass
// through the library's own parser, so one that it would refuse is refused here too.
import { parseTrigger } from 'expo-notifications/build/scheduleNotificationAsync';
import { Platform } from 'react-native';
import { phone } from './phone';

export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

const isAndroid = Platform.OS === 'android';

const subscribeTo = (kind) => (listener) => {
  const listeners = phone.listeners[kind];
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const addNotificationReceivedListener = subscribeTo('received');
export const addNotificationResponseReceivedListener = subscribeTo('response');
export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => void (phone.lastResponse = null);
export const setNotificationHandler = (handler) => void (phone.handler = handler);
export const dismissNotificationAsync = async (id) => void phone.dismissed.push(id);

export const getAllScheduledNotificationsAsync = async () => phone.list();

export const scheduleNotificationAsync = async ({ identifier, content, trigger }) =>
  phone.intercept(() => phone.add(identifier, content, parseTrigger(trigger)));

export const cancelScheduledNotificationAsync = async (identifier) =>
  phone.intercept(() => void phone.pending.delete(identifier));

export const setNotificationCategoryAsync = async (id, actions) =>
  void phone.categories.set(id, actions);

export const getNotificationChannelAsync = async (id) => phone.channels.get(id) ?? null;

/** Once a channel exists, only the user can change its importance. */
export const setNotificationChannelAsync = async (id, channel) =>
  void phone.channels.set(id, { ...channel, ...phone.channels.get(id), name: channel.name });

export async function getPermissionsAsync() {
  const { permission, prompts } = phone;
  const granted = permission === 'granted';
  if (!isAndroid) return { status: permission, granted, canAskAgain: permission !== 'denied' };
  const canAskAgain = permission !== 'denied' || prompts === 1;
  return { status: granted ? 'granted' : 'denied', granted, canAskAgain };
}

export async function requestPermissionsAsync() {
  if (phone.permission === 'undetermined' && (!isAndroid || phone.channels.size)) {
    phone.prompts++;
    phone.permission = phone.answer;
  }
  return getPermissionsAsync();
}
