import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { selectTier } from '@/features/entitlement/entitlementSlice';
import { useAppSelector } from '@/store/hooks';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

/** Wraps tiles into rows inside a sheet, and explains their locks on the free tier. */
export function TileGrid({ label, children }: PropsWithChildren<{ label: string }>) {
  const tier = useAppSelector(selectTier);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View role="radiogroup" aria-label={label} style={styles.tiles}>
        {children}
      </View>
      {tier === 'free' && (
        <Text variant="footnote" color="textSecondary" style={styles.explanation}>
          {strings.effects.lockExplanation}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  explanation: { textAlign: 'center' },
});
