import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { prefsChanged, selectPrefs } from '@/features/prefs/prefsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { ListSection } from '@/ui/ListSection';
import { LoadingIndicator } from '@/ui/LoadingIndicator';
import { Screen } from '@/ui/Screen';
import { strings } from '@/ui/strings';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { useIsShortWindow } from '@/ui/useIsShortWindow';

import { GateActions } from './GateActions';
import { LensIllustration } from './LensIllustration';
import { PermissionRow } from './PermissionRow';
import { selectPermissions, type PermissionStatuses } from './permissionsSlice';

function getHeading({ camera, microphone }: PermissionStatuses) {
  const { cameraDenied, microphoneMissing, welcome } = strings.permissions.headings;
  if (camera === 'denied') return cameraDenied;
  return camera === 'granted' && microphone !== 'granted' ? microphoneMissing : welcome;
}

export function PermissionGate() {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  // A smaller title keeps the analytics switch on screen.
  const isCompact = useIsShortWindow();
  const { statuses } = useAppSelector(selectPermissions);
  const { analyticsEnabled, onboardingDone } = useAppSelector(selectPrefs);
  if (!statuses) return <LoadingIndicator />;
  const { title, message } = getHeading(statuses);

  return (
    <Screen>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.illustration}>
          <LensIllustration />
        </View>
        <View aria-live="polite" style={styles.heading}>
          <Text role="heading" variant={isCompact ? 'title' : 'display'} style={styles.centered}>
            {title}
          </Text>
          <Text
            variant={isCompact ? 'footnote' : 'body'}
            color="textSecondary"
            style={styles.centered}
          >
            {message}
          </Text>
        </View>
        <ListSection>
          <PermissionRow name="camera" status={statuses.camera} />
          <PermissionRow name="microphone" status={statuses.microphone} />
          {!onboardingDone && (
            <SwitchRow
              icon={ChartNoAxesColumn}
              label={strings.permissions.analytics}
              description={strings.permissions.analyticsDescription}
              isOn={analyticsEnabled}
              onChange={(isOn) => dispatch(prefsChanged({ analyticsEnabled: isOn }))}
            />
          )}
        </ListSection>
      </ScrollView>
      <View style={[styles.actions, { marginBottom: insets.bottom }]}>
        <GateActions statuses={statuses} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  illustration: { flexGrow: 1, minHeight: 120 },
  heading: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingBottom: spacing.xl },
  centered: { textAlign: 'center' },
  actions: { gap: spacing.xs, padding: spacing.lg },
});
