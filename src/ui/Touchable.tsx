import type { ComponentRef, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'aria-label'> {
  /** What a screen reader announces. */
  label: string;
  onPress?: () => void;
  ref?: Ref<ComponentRef<typeof View>>;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a required label, pressed and disabled states, keyboard activation. */
export function Touchable({ label, role = 'button', style, onPress, ...props }: TouchableProps) {
  // react-native-web activates only buttons with the space bar.
  const needsSpaceHandler = Platform.OS === 'web' && role !== 'button' && !props.disabled;
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={onPress && (() => onPress())}
      onKeyDown={(event) => {
        if (!needsSpaceHandler || event.nativeEvent.key !== ' ') return;
        event.preventDefault();
        onPress?.();
      }}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { userSelect: 'none' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
