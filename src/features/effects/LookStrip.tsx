import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { clampValue } from '@/domain/math';
import { LOOKS } from '@/rendering/looks';
import { strings } from '@/ui/strings';
import { spacing } from '@/ui/tokens';

import type { EffectControlProps } from './EffectControlProps';
import { EffectTile } from './EffectTile';

const TILE_WIDTH = 70;
const TILE_HEIGHT = 82;
const SWIPE_THRESHOLD = 20;
const INDEX_STEP_BY_KEY: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

interface LookStripProps extends EffectControlProps {
  /** Called on an upward swipe. */
  onOpenGrid: () => void;
  /** Pauses every tile. Tiles outside the viewport are always paused. */
  isPaused?: boolean;
}

export function LookStrip({ effect, onOpenGrid, isPaused, ...tileProps }: LookStripProps) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const selectedTileRef = useRef<ComponentRef<typeof View>>(null);
  const shouldMoveFocus = useRef(false);
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(0);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const lastVisibleIndex = firstVisibleIndex + Math.ceil(width / TILE_WIDTH);
  const selectedIndex = LOOKS.findIndex((look) => look.id === effect.lookId);

  useEffect(() => {
    if (shouldMoveFocus.current) selectedTileRef.current?.focus();
    shouldMoveFocus.current = false;
    if (width === 0) return;
    const centeredOffset = spacing.sm + (selectedIndex + 0.5) * TILE_WIDTH - width / 2;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, centeredOffset), animated: !isMotionReduced });
  }, [selectedIndex, width, isMotionReduced]);

  // The strip is one tab stop, and arrow keys move the selection inside it.
  const handleKeyDown: ViewProps['onKeyDown'] = (event) => {
    const indexStep = INDEX_STEP_BY_KEY[event.nativeEvent.key];
    if (indexStep === undefined) return;
    event.preventDefault();
    shouldMoveFocus.current = true;
    const look = LOOKS[clampValue(selectedIndex + indexStep, 0, LOOKS.length - 1)];
    tileProps.onChange({ lookId: look.id });
  };

  const swipeGesture = usePanGesture({
    enabled: !tileProps.disabled,
    activeOffsetY: -SWIPE_THRESHOLD,
    failOffsetX: [-SWIPE_THRESHOLD, SWIPE_THRESHOLD],
    runOnJS: true,
    onActivate: onOpenGrid,
  });

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      testID="look-strip"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onScroll={({ nativeEvent }) =>
        setFirstVisibleIndex(Math.floor((nativeEvent.contentOffset.x - spacing.sm) / TILE_WIDTH))
      }
      style={styles.strip}
    >
      <GestureDetector gesture={swipeGesture} touchAction="pan-x">
        <View
          role="radiogroup"
          aria-label={strings.effects.looks}
          onKeyDown={handleKeyDown}
          style={styles.tiles}
        >
          {LOOKS.map(({ id, name, index, isFree }) => (
            <EffectTile
              key={id}
              ref={index === selectedIndex ? selectedTileRef : undefined}
              tabIndex={index === selectedIndex ? 0 : -1}
              settingName="lookId"
              lookId={id}
              glowId={null}
              backgroundOnly={effect.backgroundOnly}
              name={name}
              isFree={isFree}
              isSelected={index === selectedIndex}
              isPaused={isPaused || index < firstVisibleIndex || index > lastVisibleIndex}
              style={styles.tile}
              {...tileProps}
            />
          ))}
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  tiles: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  tile: { width: TILE_WIDTH, height: TILE_HEIGHT },
});
