// Jest uses this in place of the package in every test.
export * from '../util/notifier/testing/expoNotifications';
