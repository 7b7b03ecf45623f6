// What the system shows about the app, in each language.
const NAMES = require('../util/widgets/names.json');

const LANGUAGES = ['en', 'ko', 'ja'];

const read = (language, file) => require(`../locales/${language}/${file}.json`);

const widgetResource = (name, part) => `widget_${name.toLowerCase()}_${part}`;

function textsIn(language) {
  const { appName } = read(language, 'common');
  const { camera, photos, savePhoto } = read(language, 'native');
  const widgets = read(language, 'widgets');
  const widgetStrings = Object.entries(NAMES).flatMap(([size, name]) => [
    [widgetResource(name, 'label'), widgets[size].name],
    [widgetResource(name, 'description'), widgets[size].description],
  ]);
  return {
    ios: {
      CFBundleDisplayName: appName,
      NSCameraUsageDescription: camera,
      NSPhotoLibraryUsageDescription: photos,
      NSPhotoLibraryAddUsageDescription: savePhoto,
    },
    android: { app_name: appName, ...Object.fromEntries(widgetStrings) },
  };
}

const TEXTS = Object.fromEntries(LANGUAGES.map((language) => [language, textsIn(language)]));

module.exports = { LANGUAGES, TEXTS, widgetResource };
