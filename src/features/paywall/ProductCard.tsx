import { StyleSheet, View } from 'react-native';

import type { Product } from '@/services/PurchaseService';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { colors, gradients, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface ProductCardProps {
  product: Product;
  savingPercent: number | null;
  isSelected: boolean;
  onSelect: () => void;
}

export function ProductCard({ product, savingPercent, isSelected, onSelect }: ProductCardProps) {
  const { name, period } = strings.paywall.products[product.id];
  return (
    <Touchable
      role="radio"
      label={`${name}, ${product.displayPrice} ${period}`}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.outline, isSelected && styles.selectedOutline]}
    >
      <View style={styles.card}>
        <Text variant="label" color={isSelected ? 'text' : 'textSecondary'}>
          {name}
        </Text>
        <Text variant="title" adjustsFontSizeToFit numberOfLines={1}>
          {product.displayPrice}
        </Text>
        <Text variant="caption" color="textSecondary">
          {period}
        </Text>
      </View>
      {savingPercent !== null && (
        <View style={styles.badge}>
          <Text variant="caption" color="textOnAccent">
            {strings.paywall.formatSaving(savingPercent)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  outline: {
    flex: 1,
    padding: spacing.xxs,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceRaised,
  },
  selectedOutline: { backgroundImage: gradients.iridescent },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radii.lg - spacing.xxs,
    backgroundColor: colors.surface,
  },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
