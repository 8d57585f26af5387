import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/IconButton';
import { strings } from '@/ui/strings';
import { spacing } from '@/ui/tokens';

import { TrimBar, type TrimBarProps } from './TrimBar';

interface TimelineProps extends TrimBarProps {
  isPaused: boolean;
  onPausedChange: (isPaused: boolean) => void;
}

export function Timeline({ isPaused, onPausedChange, ...trimBarProps }: TimelineProps) {
  return (
    <View style={styles.timeline}>
      <IconButton
        icon={isPaused ? Play : Pause}
        variant="surface"
        label={isPaused ? strings.review.play : strings.review.pause}
        disabled={trimBarProps.disabled}
        onPress={() => onPausedChange(!isPaused)}
      />
      <TrimBar {...trimBarProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
