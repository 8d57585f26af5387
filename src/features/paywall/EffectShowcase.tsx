import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DEFAULT_EFFECT_SETTINGS } from '@/domain/effects';
import { getGlowName, getLookName } from '@/features/effects/effectNames';
import { selectAppState } from '@/features/shell/lifecycleSlice';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { colors, gradients, radii, spacing } from '@/ui/tokens';

import { SHOWCASE_SCENE, useShowcaseSession } from './useShowcaseSession';

const SLIDE_DURATION_MS = 2800;
const MIN_VISIBLE_HEIGHT = 170;

/** Each Pro glow, on a Pro look that suits it. */
const PAIRINGS = [
  { lookId: 'aurora', glowId: 'stars' },
  { lookId: 'liquid-gold', glowId: 'glint' },
  { lookId: 'soap-film', glowId: 'bubbles' },
  { lookId: 'hologram', glowId: 'streaks' },
  { lookId: 'prism', glowId: 'dust' },
  { lookId: 'frost', glowId: 'flakes' },
  { lookId: 'silk', glowId: 'bokeh' },
] as const;

const SLIDES = PAIRINGS.map(({ lookId, glowId }) => ({
  name: strings.effects.formatEffectName(getLookName(lookId), getGlowName(glowId)),
  effect: { ...DEFAULT_EFFECT_SETTINGS, intensity: 90, lookId, glowId },
}));

function LiveSlides() {
  const { PreviewView } = useServices().views;
  const isAnimated = !useReducedMotion();
  const [slideIndex, setSlideIndex] = useState(0);
  const slide = SLIDES[slideIndex];
  const session = useShowcaseSession(slide.effect, isAnimated);

  useEffect(() => {
    if (!isAnimated) return undefined;
    const timer = setInterval(
      () => setSlideIndex((index) => (index + 1) % SLIDES.length),
      SLIDE_DURATION_MS,
    );
    return () => clearInterval(timer);
  }, [isAnimated]);

  return (
    <>
      {session && <PreviewView output={session} testID="effect-showcase" style={styles.picture} />}
      <View style={styles.caption}>
        <Text variant="caption">{slide.name}</Text>
      </View>
    </>
  );
}

/** Cycles through the Pro looks and glows, rendered live on the bundled scene while it is visible. */
export function EffectShowcase() {
  const topInset = useSafeAreaInsets().top;
  const isFocused = useIsFocused();
  const isInBackground = useAppSelector(selectAppState) === 'background';
  return (
    <View
      accessible
      role="img"
      aria-label={strings.paywall.showcase}
      style={[styles.showcase, { minHeight: topInset + MIN_VISIBLE_HEIGHT }]}
    >
      <Image source={SHOWCASE_SCENE} resizeMode="cover" style={styles.picture} />
      {isFocused && !isInBackground && <LiveSlides />}
      <View style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  showcase: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  // The scene's subject is above its centre, so the bottom is cropped.
  picture: { position: 'absolute', top: 0, width: '100%', height: '140%' },
  fade: { position: 'absolute', inset: 0, backgroundImage: gradients.backgroundFade },
  caption: {
    zIndex: 1,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
});
