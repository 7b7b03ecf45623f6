import { createExpoNotifier } from './expoNotifier';

export const notifier = createExpoNotifier();
