import Check from 'lucide-react-native/icons/check';
import { ScrollView, StyleSheet, View } from 'react-native';

import { STUDIO_LIGHT_COLOURS, STUDIO_LIGHT_POWERS } from '@/domain/studioLight';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Icon } from '@/ui/Icon';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { strings } from '@/ui/strings';
import { SwitchRow } from '@/ui/SwitchRow';
import { radii, sizes, spacing, studioLightColors } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { changeStudioLight } from '../cameraThunks';
import { selectStudioLight } from '../captureSettingsSlice';

const texts = strings.camera.studioLight;

/** Choosing a colour or a power level also turns the light on. */
export function StudioLightPanel() {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const studioLight = useAppSelector(selectStudioLight);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View role="radiogroup" aria-label={texts.color} style={styles.swatches}>
        {STUDIO_LIGHT_COLOURS.map((colour) => {
          const isSelected = colour === studioLight.colour;
          const { fill } = studioLightColors[colour];
          return (
            <Touchable
              key={colour}
              role="radio"
              aria-checked={isSelected}
              label={texts.colorNames[colour]}
              onPress={() => {
                haptics.playHaptic('selection');
                dispatch(changeStudioLight({ on: true, colour }));
              }}
              style={[styles.swatch, isSelected && { borderColor: fill }]}
            >
              <View style={[styles.swatchFill, { backgroundColor: fill }]}>
                {isSelected && <Icon icon={Check} size={18} color="textOnAccent" />}
              </View>
            </Touchable>
          );
        })}
      </View>
      <SegmentedControl
        label={texts.power}
        values={STUDIO_LIGHT_POWERS}
        selectedValue={studioLight.power}
        getValueLabel={(power) => texts.powerNames[power]}
        onChange={(power) => dispatch(changeStudioLight({ on: true, power }))}
      />
      <SwitchRow
        label={texts.switchLabel}
        isOn={studioLight.on}
        onChange={(on) => dispatch(changeStudioLight({ on }))}
        style={styles.switchRow}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xxs },
  swatches: { flexDirection: 'row', justifyContent: 'space-between' },
  swatch: {
    width: sizes.touchTarget + spacing.xs,
    height: sizes.touchTarget + spacing.xs,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  swatchFill: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  switchRow: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs, paddingVertical: 0 },
});
