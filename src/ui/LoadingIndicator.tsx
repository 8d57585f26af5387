import { ActivityIndicator, StyleSheet } from 'react-native';

import { strings } from './strings';
import { colors, spacing } from './tokens';

/** A spinner in the centre of the available space. */
export function LoadingIndicator({ label = strings.common.loading }: { label?: string }) {
  return (
    <ActivityIndicator aria-label={label} color={colors.textSecondary} style={styles.indicator} />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: spacing.xl } });
