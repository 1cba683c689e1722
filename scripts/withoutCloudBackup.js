const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUDE_DOCUMENTS = `    var documents = URL.documentsDirectory
    var backupChoice = URLResourceValues()
    backupChoice.isExcludedFromBackup = true
    try? documents.setResourceValues(backupChoice)`;

/** An Expo config plugin. iOS copies an app's documents to iCloud, and expo-file-system has no way to opt out. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'lapwing-no-cloud-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
