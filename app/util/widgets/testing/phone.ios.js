import { appGroup } from 'expo-widgets';
import { dirname, join } from 'node:path';
import { runInNewContext } from 'node:vm';
import NAMES from '../names.json';

const bundle = (file) =>
  jest.requireActual(join(dirname(require.resolve('expo-widgets/package.json')), 'bundle', file));

/** The globals of the widget extension, put together as expo-widgets's own bundle does. */
function extensionGlobals() {
  const stubs = {
    expo: 'expo-stub',
    'expo-modules-core': 'expo-modules-core-stub',
    react: 'react-stub',
    'react/jsx-runtime': 'jsx-runtime-stub',
    'react-native': 'react-native-stub',
  };
  const globals = {};
  jest.isolateModules(() => {
    for (const [name, file] of Object.entries(stubs)) jest.doMock(name, () => bundle(file));
    // The bundle empties deep imports of React Native.
    jest.doMock('react-native/Libraries/Components/TextInput/TextInputState', () => ({}));
    Object.assign(
      globals,
      require('@expo/ui/swift-ui'),
      require('@expo/ui/swift-ui/modifiers'),
      bundle('jsx-runtime-stub'),
    );
    for (const name of Object.keys(stubs)) jest.dontMock(name);
  });
  return globals;
}

let globals;

const flatten = (node) => [node, ...[node.props.children ?? []].flat().flatMap(flatten)];
const modifier = (node, type) => node.props.modifiers?.find(({ $type }) => $type === type);

export function drawEntry(size, props, colorScheme) {
  globals ??= extensionGlobals();
  const layout = runInNewContext(`(${appGroup[NAMES[size]].layout})`, { ...globals });
  const root = layout(props, { colorScheme });
  return {
    lines: flatten(root)
      .filter(({ type }) => type === 'TextView')
      .map((node) => ({ text: node.props.text, maxLines: modifier(node, 'lineLimit')?.limit })),
    link: modifier(root, 'widgetURL')?.url,
    ground: modifier(root, 'containerBackground').style.color,
  };
}

export function placeWidgets() {}

/** What is on the home screen now. */
export function lookAt(size, colorScheme = 'light') {
  const { props } = appGroup[NAMES[size]].timeline.findLast(({ date }) => date <= new Date());
  return drawEntry(size, props, colorScheme);
}

export async function letSystemRefresh() {}
