import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

export function ToolRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

/** Gives a control a visible caption. The control keeps its own label. */
export function Tool({ caption, children }: PropsWithChildren<{ caption: string }>) {
  return (
    <View style={styles.tool}>
      {children}
      <Text aria-hidden variant="caption" color="textSecondary">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around' },
  tool: { minWidth: 56, alignItems: 'center', gap: spacing.xs },
});
