import { StyleSheet, View } from 'react-native';

import { MAX_INTENSITY } from '@/domain/effects';
import { Slider } from '@/ui/Slider';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { colors, radii, spacing } from '@/ui/tokens';

import type { EffectControlProps } from './EffectControlProps';

const KEYBOARD_STEP = 5;

export function IntensitySlider({
  effect,
  onChange,
  disabled,
}: Omit<EffectControlProps, 'output'>) {
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="caption">
        {strings.effects.intensity}
      </Text>
      <Slider
        label={strings.effects.intensity}
        value={effect.intensity}
        minimum={0}
        maximum={MAX_INTENSITY}
        step={KEYBOARD_STEP}
        onChange={(intensity) => onChange({ intensity })}
        disabled={disabled}
        style={styles.slider}
      />
      <Text aria-hidden variant="caption" style={styles.value}>
        {effect.intensity}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  slider: { flex: 1 },
  value: { minWidth: 22, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
