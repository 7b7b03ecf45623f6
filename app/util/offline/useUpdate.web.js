import { useEffect, useState } from 'react';
import { Workbox } from 'workbox-window';
import { afterLaunch } from '../launch';
import { onNetworkChange } from '../network/onNetworkChange';
import { onForeground } from '../onForeground';
import { serverSettings } from '../server';

const WORKER = '/service-worker.js';
const CHECK_EVERY_MS = 30 * 60_000;

const reload = () => location.reload();

/** Starts the worker that keeps the app for offline use. Resolves to a check for a newer one. */
async function followWorker(offer) {
  const workbox = new Workbox(WORKER);
  let registration;
  function reloadWithNewWorker() {
    // Another tab may have let it take over already.
    if (!registration.waiting) return reload();
    workbox.addEventListener('controlling', reload);
    workbox.messageSkipWaiting();
  }
  workbox.addEventListener('waiting', () => offer(reloadWithNewWorker));
  registration = await workbox.register();
  return () => registration.update();
}

/** Browsers allow no worker over plain HTTP. Its text still names the server's page. */
const followServer = (offer) => async () => {
  const response = await fetch(WORKER);
  const isWorker = response.ok && response.headers.get('content-type').includes('javascript');
  if (isWorker && !(await response.text()).includes(serverSettings.revision)) offer(reload);
};

/** The way to reload into a newer release once the server has one, and null until then. */
export function useUpdate() {
  const [update, setUpdate] = useState(null);
  useEffect(() => {
    const offer = (apply) => setUpdate(() => apply);
    const checker = new Promise(afterLaunch)
      .then(() => followWorker(offer))
      .catch(() => followServer(offer));
    // With no network there is nothing to offer.
    const check = () => checker.then((checkNow) => checkNow()).catch(() => {});
    const timer = setInterval(check, CHECK_EVERY_MS);
    const stops = [onForeground(check), onNetworkChange(check), () => clearInterval(timer)];
    return () => stops.forEach((stop) => stop());
  }, []);
  return update;
}
