import { StyleSheet, View } from 'react-native';

import type { Capture } from '@/domain/capture';
import { Button } from '@/ui/Button';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { useEditCapture } from '../useEditCapture';
import { focusOnMount } from './focusOnMount';

export type PanelName = 'effect' | 'light';

interface PanelHeaderProps {
  capture: Capture;
  panelName: PanelName;
  onDone: () => void;
}

/** Edits are saved as they are made, so Done only closes the panel. */
export function PanelHeader({ capture, panelName, onDone }: PanelHeaderProps) {
  const editCapture = useEditCapture(capture.id);
  const editedEffect = panelName === 'effect' ? null : capture.editedEffect;
  const canReset = capture.editedTilt !== null || capture.editedEffect !== editedEffect;
  return (
    <View style={styles.header}>
      <Button
        isCompact
        label={strings.review.reset}
        disabled={!canReset}
        onPress={() => editCapture({ editedEffect, editedTilt: null })}
      />
      <Text role="heading" variant="headline" numberOfLines={1} style={styles.title}>
        {strings.review.panels[panelName]}
      </Text>
      <Button
        ref={focusOnMount}
        isCompact
        variant="primary"
        label={strings.review.done}
        onPress={onDone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1, textAlign: 'center' },
});
