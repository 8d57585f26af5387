import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import { Text } from './Text';
import { colors, radii, sizes, spacing, typography } from './tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getValueLabel: (value: Value) => string;
  onChange: (value: Value) => void;
  variant?: 'overlay' | 'surface';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
) {
  const { label, values, selectedValue, getValueLabel, onChange, variant = 'surface' } = props;
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, styles[variant], props.style]}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            label={getValueLabel(value)}
            aria-checked={isSelected}
            disabled={props.disabled}
            onPress={() => {
              if (isSelected) return;
              haptics.playHaptic('selection');
              onChange(value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'textOnAccent' : 'text'}
                numberOfLines={1}
                style={variant === 'overlay' && styles.overlayLabel}
                adjustsFontSizeToFit
              >
                {getValueLabel(value)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radii.pill },
  overlay: { backgroundColor: colors.overlay },
  surface: { backgroundColor: colors.surfaceRaised },
  target: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  overlayLabel: { fontSize: typography.footnote.fontSize },
  selected: { backgroundColor: colors.text },
});
