import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/Text';
import { colors, radii } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/useAnnouncement';

const DISC_SIZE = 132;

/** Large enough to read from across a room. */
export function Countdown({ remainingSeconds }: { remainingSeconds: number }) {
  useAnnouncement(String(remainingSeconds));
  return (
    <View role="timer" aria-live="assertive" style={styles.disc}>
      <Text variant="countdown" allowFontScaling={false}>
        {remainingSeconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    top: '12%',
    alignSelf: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
});
