import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** expo-camera includes ML Kit's document scanner by default, and its plugin has no option for it. */
export const withDocumentScannerDisabled: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'expo.camera.document-scanner-enabled',
      'false',
    ),
  }));
