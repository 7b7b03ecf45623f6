const APP_ID = 'app.weeklytimetable.planner';

export default {
  name: 'Weekly Timetable',
  slug: 'weekly-timetable',
  version: '0.1.0',
  scheme: 'weeklytimetable',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#BA1A20' },
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FFFBFF',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#121212' },
      },
    ],
  ],
};
