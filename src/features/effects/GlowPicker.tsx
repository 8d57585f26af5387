import { StyleSheet } from 'react-native';

import { GLOWS } from '@/rendering/glows';
import { strings } from '@/ui/strings';

import type { EffectControlProps } from './EffectControlProps';
import { EffectTile } from './EffectTile';
import { GlowIllustration } from './GlowIllustration';
import { TileGrid } from './TileGrid';

const GLOW_OPTIONS = [{ id: null, name: strings.effects.glowOff, isFree: true }, ...GLOWS];

export function GlowPicker({ effect, onChange, disabled }: Omit<EffectControlProps, 'output'>) {
  return (
    <TileGrid label={strings.effects.glow}>
      {GLOW_OPTIONS.map(({ id, name, isFree }) => (
        <EffectTile
          key={name}
          name={name}
          isFree={isFree}
          isSelected={id === effect.glowId}
          disabled={disabled}
          onSelect={() => onChange({ glowId: id })}
          style={styles.tile}
        >
          <GlowIllustration glowId={id} />
        </EffectTile>
      ))}
    </TileGrid>
  );
}

// Landscape tiles keep the sheet low, so that the preview above it shows each selection.
const styles = StyleSheet.create({ tile: { width: '33.33%', aspectRatio: 1.45 } });
