// expo-widgets keeps titles and places in the app group's preferences, which iCloud would back up.
const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The mark is on the folder, because the system replaces the file inside it at each write.
const EXCLUDE_FROM_BACKUP = `    if let group = Bundle.main.object(forInfoDictionaryKey: "ExpoWidgetsAppGroupIdentifier") as? String,
      let container = FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: group) {
      var preferences = container.appendingPathComponent("Library/Preferences", isDirectory: true)
      var marks = URLResourceValues()
      marks.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: preferences, withIntermediateDirectories: true)
      try? preferences.setResourceValues(marks)
    }`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FROM_BACKUP,
      tag: 'private-app-group',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
