import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ActiveRecording } from '@/domain/recording';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { colors, radii, spacing } from '@/ui/tokens';

const POLL_INTERVAL_MS = 100;

export function RecordingClock({
  recording: { startTimeMs, capMs },
}: {
  recording: ActiveRecording;
}) {
  const [recordedSeconds, setRecordedSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => {
      setRecordedSeconds(Math.floor((performance.now() - startTimeMs) / 1000));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [startTimeMs]);

  return (
    <View role="timer" style={styles.clock}>
      <View style={styles.dot} />
      <Text variant="label" style={styles.time}>
        {strings.camera.formatRecordedTime(recordedSeconds, capMs / 1000)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: {
    position: 'absolute',
    top: spacing.lg,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.recording },
  time: { fontVariant: ['tabular-nums'] },
});
