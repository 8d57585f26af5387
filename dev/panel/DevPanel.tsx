import { useState } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Sheet } from '@/ui/Sheet';
import { colors, radii, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { CameraSection } from './CameraSection';
import { DeviceSection } from './DeviceSection';
import { SelfTestSection } from './SelfTestSection';
import { SharingSection } from './SharingSection';
import { StoreSection } from './StoreSection';
import type { FakesProps } from './useFakeState';

const PANEL_TITLE = 'Dev panel';
/** Leaves the upper part of the screen visible, to show the result of each change. */
const PANEL_HEIGHT_FRACTION = 0.5;

/** A tab in the screen's left margin that opens the controls of the fakes. */
export function DevPanel({ fakes }: FakesProps) {
  const [isOpen, setIsOpen] = useState(false);
  const maxHeight = useWindowDimensions().height * PANEL_HEIGHT_FRACTION;
  const isBrowser = Platform.OS === 'web';

  return (
    <>
      <Touchable label={PANEL_TITLE} onPress={() => setIsOpen(true)} style={styles.tab}>
        <View style={styles.tabMark} />
      </Touchable>
      {isOpen && (
        <Sheet title={PANEL_TITLE} onClosed={() => setIsOpen(false)}>
          {() => (
            <ScrollView style={{ maxHeight }} contentContainerStyle={styles.content}>
              {isBrowser && <SharingSection fakes={fakes} />}
              <StoreSection fakes={fakes} />
              <DeviceSection fakes={fakes} />
              {isBrowser && <CameraSection fakes={fakes} />}
              <SelfTestSection fakes={fakes} />
            </ScrollView>
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tab: { position: 'absolute', left: 0, top: '38%', width: spacing.md, height: sizes.touchTarget },
  tabMark: {
    flex: 1,
    width: spacing.xs,
    borderTopRightRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
    backgroundColor: colors.textSecondary,
    opacity: 0.6,
  },
  content: { gap: spacing.xxl, paddingHorizontal: spacing.lg },
});
