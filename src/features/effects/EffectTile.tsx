import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_EFFECT_SETTINGS, type EffectSettings } from '@/domain/effects';
import { selectTier } from '@/features/entitlement/entitlementSlice';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { LockBadge } from '@/ui/LockBadge';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { colors, gradients, radii, spacing } from '@/ui/tokens';
import { Touchable, type TouchableProps } from '@/ui/Touchable';

import type { EffectControlProps } from './EffectControlProps';

const SELECTION_RING_WIDTH = 3;

interface EffectTileProps
  extends
    Omit<EffectControlProps, 'effect'>,
    Omit<EffectSettings, 'intensity'>,
    Pick<TouchableProps, 'ref' | 'style' | 'tabIndex'> {
  /** The setting that a press changes to this tile's value. */
  settingName: 'lookId' | 'glowId';
  name: string;
  isFree: boolean;
  isSelected: boolean;
  isPaused?: boolean;
}

/** A live thumbnail of one effect. Its intensity is fixed, so that tiles differ at intensity 0 too. */
export const EffectTile = memo(function EffectTile(props: EffectTileProps) {
  const { output, lookId, glowId, backgroundOnly, settingName, onChange, ...tileProps } = props;
  const { name, isFree, isSelected, isPaused, style, ...touchableProps } = tileProps;
  const { views, haptics } = useServices();
  const isLocked = useAppSelector(selectTier) === 'free' && !isFree;
  const effect = useMemo(
    () => ({ ...DEFAULT_EFFECT_SETTINGS, lookId, glowId, backgroundOnly }),
    [lookId, glowId, backgroundOnly],
  );

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={isLocked ? strings.effects.formatLockedName(name) : name}
      onPress={() => {
        haptics.playHaptic('selection');
        onChange({ [settingName]: effect[settingName] });
      }}
      style={[styles.tile, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      <View style={styles.picture}>
        <views.EffectTileView
          output={output}
          effect={effect}
          isPaused={isPaused}
          style={StyleSheet.absoluteFill}
        />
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
});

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
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xxs,
    backgroundImage: gradients.bottomScrim,
  },
  name: { textAlign: 'center' },
});
