// The real library, on a stand-in for its native module.
const { NativeModules } = require('react-native');

/** The widgets on the home screen. Each gets the `light` and `dark` trees that were last drawn. */
const placed = [];

NativeModules.AndroidWidget = {
  getWidgetInfo: async (name) => placed.filter(({ widgetName }) => widgetName === name),
  drawWidgetById(trees, name, id) {
    Object.assign(
      placed.find(({ widgetId }) => widgetId === id),
      trees,
    );
  },
};

module.exports = { ...jest.requireActual('react-native-android-widget'), placed };
