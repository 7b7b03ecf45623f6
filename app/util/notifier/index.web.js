import { createBrowserNotifier } from './browserNotifier';

export const notifier = createBrowserNotifier();
