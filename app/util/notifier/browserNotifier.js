import { createLocalNotifier, nextWeeklyRing } from '@weekly-timetable/core';

// Timers stand still while a computer sleeps, so the clock is looked at again this often.
const LONGEST_WAIT_MS = 30_000;
// "Maths in 10 min" is wrong when it comes much later than it was meant to.
const STALE_MS = 5 * 60_000;

const PERMISSIONS = { default: 'askable', granted: 'granted', denied: 'denied' };

function showOutsidePage({ id, details }, onClick) {
  try {
    // The tag makes two open tabs show one notification.
    const tag = `${id} ${new Date().toDateString()}`;
    const notification = new globalThis.Notification(details.title, { body: details.body, tag });
    notification.onclick = () => {
      globalThis.focus();
      notification.close();
      onClick();
    };
  } catch {
    // Phone browsers let only a service worker notify; the page shows the reminder itself.
  }
}

/** Rings from the page's own timer, so only while the page is open. */
export function createBrowserNotifier() {
  const pending = createLocalNotifier();
  const upcoming = new Map();
  let listeners = null;
  let timer;

  function arm(request) {
    const { id, weekday, min, details } = request;
    upcoming.set(id, { request, at: details.at ?? nextWeeklyRing(weekday, min, new Date()) });
  }

  function drop(id) {
    upcoming.delete(id);
    return pending.cancel(id);
  }

  function ring(request) {
    const rangAt = Date.now();
    showOutsidePage(request, () => listeners?.onResponse({ snooze: false, request, rangAt }));
    listeners.onRing(request);
  }

  function ringWhatIsDue() {
    clearTimeout(timer);
    if (!listeners) return;
    const now = Date.now();
    for (const { request, at } of [...upcoming.values()].filter((next) => next.at <= now)) {
      if (request.details.at) drop(request.id);
      else arm(request);
      if (now - at <= STALE_MS) ring(request);
    }
    if (!upcoming.size) return;
    const waits = Array.from(upcoming.values(), ({ at }) => at - now);
    timer = setTimeout(ringWhatIsDue, Math.min(LONGEST_WAIT_MS, ...waits));
  }

  return {
    capacity: pending.capacity,
    needsOpenPage: true,
    prepare: async () => {},
    cancel: drop,

    // Safari on an iPhone has no Notification, and reminding inside the page needs no permission.
    getPermission: async () => PERMISSIONS[globalThis.Notification?.permission ?? 'granted'],
    askIsRefused: async () => (await globalThis.Notification.requestPermission()) === 'denied',

    async schedule(id, weekday, min, details = {}) {
      arm({ id, weekday, min, details });
      await pending.schedule(id, weekday, min, details);
      ringWhatIsDue();
    },

    // A hidden tab's timer runs late, and what it still owes must not be cancelled as past.
    list() {
      ringWhatIsDue();
      return pending.list();
    },

    listen(given) {
      listeners = given;
      ringWhatIsDue();
      return () => {
        listeners = null;
        clearTimeout(timer);
      };
    },
  };
}
