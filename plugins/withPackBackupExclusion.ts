import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

/** The domain `file` is the document directory, in which the pack file store creates `packs`. */
const PACK_EXCLUSION = { exclude: { $: { domain: 'file', path: 'packs' } } };

const RULES_BY_RESOURCE_NAME = {
  // Android 11 and earlier.
  backup_rules: { 'full-backup-content': PACK_EXCLUSION },
  data_extraction_rules: {
    'data-extraction-rules': { 'cloud-backup': PACK_EXCLUSION, 'device-transfer': PACK_EXCLUSION },
  },
};

const withRuleResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      for (const [name, xml] of Object.entries(RULES_BY_RESOURCE_NAME)) {
        await XML.writeXMLAsync({
          path: path.join(platformProjectRoot, `app/src/main/res/xml/${name}.xml`),
          xml,
        });
      }
      return modConfig;
    },
  ]);

/** Android skips an app's whole cloud backup, sightings included, when it exceeds 25 MB. */
const withPackBackupExclusion: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleResources(config), (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return modConfig;
  });

export default withPackBackupExclusion;
