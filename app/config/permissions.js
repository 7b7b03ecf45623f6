const system = (name) => `android.permission.${name}`;

exports.PERMISSIONS = ['CAMERA', 'POST_NOTIFICATIONS', 'USE_EXACT_ALARM'].map(system);

/** Needed only up to this API level. */
exports.OLD_PERMISSIONS = {
  // Android 13 and later grant USE_EXACT_ALARM with no prompt.
  [system('SCHEDULE_EXACT_ALARM')]: 32,
  // expo-image-picker refuses to open the camera without it before Android 10.
  [system('WRITE_EXTERNAL_STORAGE')]: 28,
};

/** What Expo's template and our libraries would add, though the app never uses it. */
exports.BLOCKED_PERMISSIONS = [
  ...[
    'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WRITE_SETTINGS',
  ].map(system),
  // expo-notifications brings push messages, the install referrer and launchers' icon badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  system('READ_APP_BADGE'),
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];
