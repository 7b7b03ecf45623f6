const english = require('../locales/en/widgets.json');
const NAMES = require('../util/widgets/names.json');
const { widgetResource } = require('./texts');

const SIZES = {
  small: { family: 'systemSmall', minWidth: '110dp', cells: 2 },
  medium: { family: 'systemMedium', minWidth: '250dp', cells: 4 },
};

// The shortest period that Android accepts.
const HALF_HOUR_MS = 1_800_000;

const iosWidget = (size) => ({
  name: NAMES[size],
  displayName: english[size].name,
  description: english[size].description,
  ios: { supportedFamilies: [SIZES[size].family] },
});

const androidWidget = (size) => ({
  name: NAMES[size],
  label: `@string/${widgetResource(NAMES[size], 'label')}`,
  description: english[size].description,
  minWidth: SIZES[size].minWidth,
  minHeight: '110dp',
  targetCellWidth: SIZES[size].cells,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: HALF_HOUR_MS,
});

exports.widgetPlugins = (appId) => [
  './config/withPrivateAppGroup',
  [
    'expo-widgets',
    {
      bundleIdentifier: `${appId}.widgets`,
      groupIdentifier: `group.${appId}`,
      widgets: Object.keys(NAMES).map(iosWidget),
    },
  ],
  ['react-native-android-widget', { widgets: Object.keys(NAMES).map(androidWidget) }],
];
