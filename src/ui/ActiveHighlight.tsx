import { StyleSheet, View } from 'react-native';

import { colors, gradients, radii, spacing } from './tokens';

const RING_WIDTH = 1.5;

/** An accent ring behind the content of a round control that is switched on. */
export function ActiveHighlight() {
  return (
    <View style={styles.ring}>
      <View style={styles.face} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: spacing.xxs,
    padding: RING_WIDTH,
    borderRadius: radii.pill,
    backgroundImage: gradients.iridescent,
  },
  face: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.surface },
});
