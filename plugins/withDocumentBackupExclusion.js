const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION_SOURCE = `\
    var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentDirectory.setResourceValues(resourceValues)`;

/**
 * Excludes the iOS document directory, which holds the step photos, from iCloud backup at each
 * launch. expo-file-system has no option for it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDocumentBackupExclusion(config) {
  return withAppDelegate(config, (iosConfig) => {
    iosConfig.modResults.contents = CodeGenerator.mergeContents({
      src: iosConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'document-backup-exclusion',
      comment: '//',
    }).contents;
    return iosConfig;
  });
};
