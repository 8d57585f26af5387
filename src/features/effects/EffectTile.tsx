import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectTier } from '@/features/entitlement/entitlementSlice';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { LockBadge } from '@/ui/LockBadge';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { colors, gradients, radii, spacing } from '@/ui/tokens';
import { Touchable, type TouchableProps } from '@/ui/Touchable';

const SELECTION_RING_WIDTH = 3;

export interface EffectTileProps extends Pick<
  TouchableProps,
  'disabled' | 'ref' | 'style' | 'tabIndex'
> {
  name: string;
  isFree: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

/** A selectable look or glow. `children` is its picture. A locked effect can still be selected. */
export function EffectTile(props: PropsWithChildren<EffectTileProps>) {
  const { name, isFree, isSelected, onSelect, style, children, ...touchableProps } = props;
  const { haptics } = useServices();
  const isLocked = useAppSelector(selectTier) === 'free' && !isFree;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={isLocked ? strings.effects.formatLockedName(name) : name}
      onPress={() => {
        haptics.playHaptic('selection');
        onSelect();
      }}
      style={[styles.tile, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      <View style={styles.picture}>
        {children}
        <View style={styles.caption}>
          <Text variant="caption" numberOfLines={2} adjustsFontSizeToFit style={styles.name}>
            {name}
          </Text>
        </View>
        {isLocked && <LockBadge />}
      </View>
      <View style={[styles.outline, isSelected && styles.selectedOutline]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: SELECTION_RING_WIDTH, borderRadius: radii.md + SELECTION_RING_WIDTH },
  selected: { backgroundImage: gradients.iridescent },
  outline: {
    position: 'absolute',
    inset: SELECTION_RING_WIDTH,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.border,
  },
  selectedOutline: { borderWidth: 2, borderColor: colors.background },
  picture: {
    flex: 1,
    justifyContent: 'flex-end',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  caption: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xxs,
    backgroundImage: gradients.bottomScrim,
  },
  name: { textAlign: 'center', letterSpacing: -0.2 },
});
