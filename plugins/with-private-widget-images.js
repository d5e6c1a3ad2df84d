/** Removes react-native-android-widget's image provider, which any app can read. modules/widget-images replaces it. */
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const LIBRARY_PROVIDER_NAME = 'com.reactnativeandroidwidget.RNWidgetImageProvider';

function removeLibraryProvider(config) {
  const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const otherProviders = (application.provider ?? []).filter(
    (provider) => provider.$['android:name'] !== LIBRARY_PROVIDER_NAME,
  );
  application.provider = [
    ...otherProviders,
    { $: { 'android:name': LIBRARY_PROVIDER_NAME, 'tools:node': 'remove' } },
  ];
  return config;
}

module.exports = function withPrivateWidgetImages(config) {
  return withAndroidManifest(config, removeLibraryProvider);
};
