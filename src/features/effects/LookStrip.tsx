import { useCallback, useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import type { EffectSettings } from '@/domain/effects';
import { clampValue } from '@/domain/math';
import { LOOKS } from '@/rendering/looks';
import { strings } from '@/ui/strings';
import { spacing } from '@/ui/tokens';
import { useIsShortWindow } from '@/ui/useIsShortWindow';

import type { EffectControlProps } from './EffectControlProps';
import { LookTile } from './LookTile';

const TILE_WIDTH = 68;
const SWIPE_THRESHOLD = 20;
const INDEX_STEP_BY_KEY: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

interface LookStripProps extends EffectControlProps {
  /** Called on an upward swipe. */
  onOpenGrid: () => void;
  /** Pauses every tile. Tiles outside the viewport are always paused. */
  isPaused?: boolean;
}

export function LookStrip(props: LookStripProps) {
  const { output, effect, onChange, onOpenGrid, isPaused, disabled } = props;
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const selectedTileRef = useRef<ComponentRef<typeof View>>(null);
  const shouldMoveFocus = useRef(false);
  const isMotionReduced = useReducedMotion();
  const isShortWindow = useIsShortWindow();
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
    onChange({ lookId: look.id });
  };

  // A browser ends a mouse swipe with a click on the tile where it began.
  const isSwiping = useRef(false);
  const handleTileChange = useCallback(
    (changes: Partial<EffectSettings>) => {
      if (!isSwiping.current) onChange(changes);
    },
    [onChange],
  );
  const swipeGesture = usePanGesture({
    enabled: !disabled,
    activeOffsetY: -SWIPE_THRESHOLD,
    failOffsetX: [-SWIPE_THRESHOLD, SWIPE_THRESHOLD],
    runOnJS: true,
    onActivate() {
      isSwiping.current = true;
      onOpenGrid();
    },
    onDeactivate: () => void setTimeout(() => (isSwiping.current = false)),
  });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false}>
        <ScrollView
          ref={scrollViewRef}
          horizontal
          testID="look-strip"
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          onScroll={({ nativeEvent }) =>
            setFirstVisibleIndex(
              Math.floor((nativeEvent.contentOffset.x - spacing.sm) / TILE_WIDTH),
            )
          }
          style={styles.strip}
        >
          <View
            role="radiogroup"
            aria-label={strings.effects.looks}
            onKeyDown={handleKeyDown}
            style={styles.tiles}
          >
            {LOOKS.map((look, index) => (
              <LookTile
                key={look.id}
                ref={index === selectedIndex ? selectedTileRef : undefined}
                tabIndex={index === selectedIndex ? 0 : -1}
                output={output}
                look={look}
                backgroundOnly={effect.backgroundOnly}
                isSelected={index === selectedIndex}
                isPaused={isPaused || index < firstVisibleIndex || index > lastVisibleIndex}
                disabled={disabled}
                onChange={handleTileChange}
                style={isShortWindow ? styles.shortTile : styles.tile}
              />
            ))}
          </View>
        </ScrollView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // `touchAction` keeps a browser from taking the upward swipe as a scroll.
  strip: { flexGrow: 0, touchAction: 'pan-x' },
  tiles: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  tile: { width: TILE_WIDTH, height: 82 },
  shortTile: { width: TILE_WIDTH, height: 62 },
});
