import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { colors, radii, spacing } from './tokens';

export function ListSection({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.rows}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.separated}>{row}</View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.lg },
  rows: { borderRadius: radii.lg, backgroundColor: colors.surface },
  separated: { borderTopWidth: 1, borderColor: colors.background },
});
