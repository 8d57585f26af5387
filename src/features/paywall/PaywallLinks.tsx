import { router } from 'expo-router';
import { Linking, StyleSheet, View } from 'react-native';

import { toastShown } from '@/features/toast/toastSlice';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

function TextLink({ label, openLink }: { label: string; openLink: () => unknown }) {
  const dispatch = useAppDispatch();
  async function handlePress() {
    try {
      await openLink();
    } catch {
      dispatch(toastShown(strings.paywall.linkFailed));
    }
  }
  return (
    <Touchable label={label} onPress={handlePress} style={styles.link}>
      <Text variant="footnote" color="textSecondary">
        {label}
      </Text>
    </Touchable>
  );
}

/** A build without legal URLs links to the statements on the About screen. */
function openLegalPage(url: string | null) {
  return url ? Linking.openURL(url) : router.navigate('/settings/about');
}

export function PaywallLinks() {
  const { buildSettings, purchases } = useServices();
  return (
    <View style={styles.links}>
      <TextLink
        label={strings.paywall.terms}
        openLink={() => openLegalPage(buildSettings.termsUrl)}
      />
      <TextLink
        label={strings.paywall.privacy}
        openLink={() => openLegalPage(buildSettings.privacyUrl)}
      />
      <TextLink
        label={strings.paywall.manageSubscription}
        openLink={() => purchases.openSubscriptionManagement()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
});
