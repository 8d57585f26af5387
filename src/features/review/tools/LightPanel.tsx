import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import { StyleSheet, View } from 'react-native';

import { getCaptureTilt, type Capture } from '@/domain/capture';
import { Icon } from '@/ui/Icon';
import { Slider } from '@/ui/Slider';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { colors, radii, spacing } from '@/ui/tokens';

import { MAX_LIGHT_DEGREES } from '../lightPosition';
import { useEditCapture } from '../useEditCapture';

const KEYBOARD_STEP_DEGREES = 5;

const AXES = [
  { fieldName: 'rollDegrees', icon: MoveHorizontal },
  { fieldName: 'pitchDegrees', icon: MoveVertical },
] as const;

/** The keyboard and screen-reader equivalent of dragging the light across the picture. */
export function LightPanel({ capture }: { capture: Capture }) {
  const editCapture = useEditCapture(capture.id);
  const { pitchDegrees, rollDegrees } = getCaptureTilt(capture, 0);
  const tilt = { pitchDegrees, rollDegrees };

  return AXES.map(({ fieldName, icon }) => {
    const degrees = Math.round(tilt[fieldName]);
    return (
      <View key={fieldName} style={styles.row}>
        <Icon icon={icon} color="textSecondary" />
        <Slider
          label={strings.review.lightAxes[fieldName]}
          value={degrees}
          valueText={strings.review.formatDegrees(degrees)}
          minimum={-MAX_LIGHT_DEGREES}
          maximum={MAX_LIGHT_DEGREES}
          step={KEYBOARD_STEP_DEGREES}
          onChange={(value) => editCapture({ editedTilt: { ...tilt, [fieldName]: value } })}
          style={styles.slider}
        />
        <Text aria-hidden variant="caption" style={styles.value}>
          {strings.review.formatDegrees(degrees)}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  slider: { flex: 1 },
  value: { minWidth: 28, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
