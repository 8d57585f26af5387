import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { strings } from './strings';
import { Text } from './Text';
import { colors, sizes, spacing } from './tokens';

/** An opaque screen: a centred column below the status bar. The content handles the bottom inset. */
export function Screen({ children }: PropsWithChildren) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** An `IconButton` at the trailing edge. */
  accessory?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, accessory }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        variant="surface"
        label={strings.common.back}
        onPress={onBack}
      />
      <View style={styles.titles}>
        <Text role="heading" variant="headline" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.title}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

export function ScreenScrollView({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.xl }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.contentWidth },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
  title: { textAlign: 'center' },
  accessory: { minWidth: sizes.touchTarget },
  content: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
