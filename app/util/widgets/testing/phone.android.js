import { AppRegistry, PixelRatio } from 'react-native';
import { placed } from 'react-native-android-widget';
import NAMES from '../names.json';

let runTask;
AppRegistry.registerHeadlessTask = (name, provide) => {
  if (name === 'RNWidgetBackgroundTask') runTask = provide();
};

export function placeWidgets({ height = 158, fontScale = 1 } = {}) {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  const widgets = Object.values(NAMES).map((widgetName, id) => ({ widgetName, widgetId: id }));
  placed.splice(0, Infinity, ...widgets.map((widget) => ({ ...widget, height })));
}

const flatten = (node) => [node, ...node.children.flatMap(flatten)];

/** What is on the home screen now. */
export function lookAt(size, colorScheme = 'light') {
  const root = placed.find(({ widgetName }) => widgetName === NAMES[size])[colorScheme];
  return {
    lines: flatten(root)
      .filter(({ type }) => type === 'TextWidget')
      .map(({ props }) => props),
    link: root.props.clickAction === 'OPEN_URI' && root.props.clickActionData.uri,
    ground: root.props.backgroundColor,
    label: root.props.accessibilityLabel,
  };
}

export async function letSystemRefresh() {
  for (const widget of placed) await runTask({ ...widget, widgetAction: 'WIDGET_UPDATE' });
}
