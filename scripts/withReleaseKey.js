const { CodeGenerator, withAppBuildGradle } = require('expo/config-plugins');

const RELEASE_KEY = `        release {
            if (project.hasProperty('LAPWING_KEYSTORE')) {
                storeFile file(LAPWING_KEYSTORE)
                storePassword LAPWING_KEYSTORE_PASSWORD
                keyAlias LAPWING_KEY_ALIAS
                keyPassword LAPWING_KEYSTORE_PASSWORD
            }
        }`;
const KEY_OF_RELEASE_BUILD = /(buildTypes \{.*?release \{.*?signingConfigs\.)\w+/s;

/**
 * An Expo config plugin. The template signs a release with its public debug key, with which anyone could sign an update.
 * The builder's own key comes from their Gradle properties instead, and without one a release build fails.
 */
module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'lapwing-release-key',
      src: mod.modResults.contents.replace(KEY_OF_RELEASE_BUILD, '$1release'),
      newSrc: RELEASE_KEY,
      anchor: /signingConfigs \{/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });
