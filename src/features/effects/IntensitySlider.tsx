import { StyleSheet, View } from 'react-native';

import { MAX_INTENSITY } from '@/domain/effects';
import { Slider } from '@/ui/Slider';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import type { EffectControlProps } from './EffectControlProps';

const KEYBOARD_STEP = 5;

export function IntensitySlider({
  effect,
  onChange,
  disabled,
}: Omit<EffectControlProps, 'output'>) {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.captions}>
        <Text variant="caption">{strings.effects.intensity}</Text>
        <Text variant="caption" style={styles.value}>
          {effect.intensity}
        </Text>
      </View>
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
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, marginHorizontal: spacing.sm },
  captions: {
    position: 'absolute',
    top: spacing.xs + spacing.xxs,
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  // The captions lie inside the slider's touch target, above its track.
  slider: { paddingTop: spacing.lg },
  value: { fontVariant: ['tabular-nums'] },
});
