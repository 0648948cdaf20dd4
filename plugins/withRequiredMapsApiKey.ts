import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/**
 * Google Maps crashes without an API key, even when it shows only the pack's tiles. The check is a
 * manifest mod, so that only generating the Android project needs the key.
 */
const withRequiredMapsApiKey: ConfigPlugin<{ apiKey?: string }> = (config, { apiKey }) =>
  withAndroidManifest(config, (modConfig) => {
    if (!apiKey) {
      throw new Error(
        'GOOGLE_MAPS_API_KEY is not set. Set it to a Maps SDK for Android key, in the environment or in .env.local.',
      );
    }
    return modConfig;
  });

export default withRequiredMapsApiKey;
