import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/features/shell/navigation';
import { useServices } from '@/services/ServicesContext';
import { BrandSymbol } from '@/ui/BrandSymbol';
import { ListSection } from '@/ui/ListSection';
import { Screen, ScreenHeader, ScreenScrollView } from '@/ui/Screen';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { LinkRow } from './LinkRow';

const { settings } = strings;

export function AboutScreen() {
  const { appVersion, privacyUrl, termsUrl } = useServices().buildSettings;
  return (
    <Screen>
      <ScreenHeader title={settings.about} onBack={navigateBack} />
      <ScreenScrollView>
        <View style={styles.identity}>
          <BrandSymbol size={64} />
          <Text variant="title" style={styles.appName}>
            {strings.common.appName}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {settings.formatVersion(appVersion)}
          </Text>
        </View>
        <ListSection title={settings.privacySection}>
          <Text style={styles.statement}>{settings.privacyStatement}</Text>
          {privacyUrl !== null && <LinkRow href={privacyUrl} label={settings.privacyPolicy} />}
        </ListSection>
        <ListSection title={settings.termsSection}>
          <Text style={styles.statement}>{settings.termsStatement}</Text>
          {termsUrl !== null && <LinkRow href={termsUrl} label={settings.termsOfUse} />}
        </ListSection>
        <ListSection>
          <LinkRow href="/settings/licences" label={settings.licences} />
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  appName: { paddingTop: spacing.md },
  statement: { padding: spacing.lg },
});
