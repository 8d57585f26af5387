import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const GRADLE_PROPERTIES = {
  // LiteRT's artifacts share one namespace, which Android Gradle Plugin 9 rejects by default.
  'android.uniquePackageNames': 'false',
  // Twice the template's limits: one daemon runs lint and R8 over every native library.
  'org.gradle.jvmargs': '-Xmx4096m -XX:MaxMetaspaceSize=1024m',
};

const withGradleSettings: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    for (const [name, value] of Object.entries(GRADLE_PROPERTIES)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, name, value);
    }
    return mod;
  });

export default withGradleSettings;
