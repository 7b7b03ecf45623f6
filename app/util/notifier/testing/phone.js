/*
 * The system's side of notifications, as the docs of iOS and Android and the native source of
 * expo-notifications describe it, awkward parts included. It has not been compared with a device.
 */
import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
const LIMIT = isAndroid ? 500 : 64;

/** A weekly trigger counts 1 = Sunday. */
function nextAlarm({ type, timestamp, weekday, hour, minute, ...date }, after) {
  if (type === 'calendar') return +new Date(date.year, date.month - 1, date.day, hour, minute);
  if (type === 'date') return isAndroid ? timestamp : timestamp - (timestamp % 1000);
  const today = new Date(after);
  for (let day = today.getDate(); ; day++) {
    const time = new Date(today.getFullYear(), today.getMonth(), day, hour, minute);
    if (time.getDay() + 1 === weekday && time > after) return time.getTime();
  }
}

function listedTrigger({ type, timestamp, channelId, repeats = true, ...time }) {
  if (isAndroid) return { type, channelId, ...(type === 'date' ? { value: timestamp } : time) };
  if (type === 'date') return { type: 'timeInterval', repeats: false };
  return { type: 'calendar', repeats, dateComponents: time };
}

export const phone = {
  reset() {
    Object.assign(phone, {
      pending: new Map(),
      channels: new Map(),
      categories: new Map(),
      listeners: { received: new Set(), response: new Set() },
      /** 'undetermined', 'granted' or 'denied'; `answer` is what the user says when asked. */
      permission: 'granted',
      answer: 'granted',
      prompts: 0,
      handler: null,
      lastResponse: null,
      dismissed: [],
      /** Every schedule and cancel passes through this, so a test can count it or break it. */
      intercept: (call) => call(),
    });
  },

  add(identifier, content, trigger) {
    if (isAndroid && trigger.type === 'calendar') throw new Error('Not supported on Android');
    const alarm = nextAlarm(trigger, Date.now());
    if (alarm <= Date.now()) {
      if (isAndroid || trigger.type === 'calendar') return;
      throw new Error('time interval must be greater than 0');
    }
    if (!phone.pending.has(identifier) && phone.pending.size >= LIMIT) {
      if (isAndroid) throw new Error('Maximum limit of concurrent alarms 500 reached');
      phone.pending.delete(phone.pending.keys().next().value);
    }
    phone.pending.set(identifier, { identifier, content, trigger, alarm });
  },

  list: () =>
    [...phone.pending.values()]
      .map(({ identifier, content, trigger }) => ({
        identifier,
        content,
        trigger: listedTrigger(trigger),
      }))
      .reverse(),

  /** Delivers what is due up to `end`, and returns it as `{ at, request }`, in order. */
  ringUntil(end) {
    const rung = [];
    for (const entry of [...phone.pending.values()]) {
      const { identifier, content, trigger } = entry;
      while (entry.alarm <= end) {
        rung.push({ at: entry.alarm, request: { identifier, content, rangAt: entry.alarm } });
        entry.alarm = trigger.type === 'weekly' ? nextAlarm(trigger, entry.alarm) : Infinity;
        if (trigger.type !== 'weekly') phone.pending.delete(identifier);
      }
    }
    return phone.permission === 'granted' ? rung.sort((a, b) => a.at - b.at) : [];
  },

  /** iOS moves calendar triggers to the new zone. Android keeps the alarm that it has armed. */
  zoneChanged() {
    if (isAndroid) return;
    for (const entry of [...phone.pending.values()]) {
      entry.alarm = nextAlarm(entry.trigger, Date.now());
      if (entry.alarm <= Date.now()) phone.pending.delete(entry.identifier);
    }
  },

  /** Android's "Force stop" drops the alarms and keeps the list. */
  forceStop() {
    if (isAndroid) phone.pending.forEach((entry) => (entry.alarm = Infinity));
  },

  tap(
    { rangAt = Date.now(), ...request },
    actionIdentifier = 'expo.modules.notifications.actions.DEFAULT',
  ) {
    const date = isAndroid ? rangAt : rangAt / 1000;
    phone.lastResponse = { actionIdentifier, notification: { request, date } };
    phone.listeners.response.forEach((listener) => listener(phone.lastResponse));
  },
};

phone.reset();
