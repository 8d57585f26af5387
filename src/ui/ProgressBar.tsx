import { StyleSheet, View } from 'react-native';

import { colors, gradients, radii } from './tokens';

export function ProgressBar({ label, percent }: { label: string; percent: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: 6, borderRadius: radii.pill, backgroundImage: gradients.iridescent },
});
