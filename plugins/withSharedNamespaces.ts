import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** LiteRT's artifacts share one namespace, which Android Gradle Plugin 9 rejects by default. */
const withSharedNamespaces: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'android.uniquePackageNames',
      'false',
    );
    return mod;
  });

export default withSharedNamespaces;
