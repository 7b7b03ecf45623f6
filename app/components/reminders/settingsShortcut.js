import { i18n } from '../../util/i18n';
import { notifier } from '../../util/notifier';

/** The button that leads to the system's settings. A page cannot open a browser's. */
export const settingsShortcut = () =>
  notifier.openSettings && {
    label: i18n.t('reminders.permission.openSettings'),
    onPress: notifier.openSettings,
  };
