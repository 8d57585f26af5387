import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motion } from './tokens';

/** Fades `children` without changing the layout. While hidden they take no touches. */
export function Fade({ isVisible, style, ...props }: ViewProps & { isVisible: boolean }) {
  const transitionDuration = useReducedMotion() ? 0 : motion.fadeDurationMs;
  return (
    <Animated.View
      style={[
        style,
        isVisible ? styles.visible : styles.hidden,
        { transitionProperty: 'opacity', transitionDuration },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  visible: { opacity: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
