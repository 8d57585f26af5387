import { StyleSheet } from 'react-native';

import { GLOWS } from '@/rendering/glows';
import { strings } from '@/ui/strings';

import type { EffectControlProps } from './EffectControlProps';
import { EffectTile } from './EffectTile';
import { TileGrid } from './TileGrid';

const GLOW_OPTIONS = [{ id: null, name: strings.effects.glowOff, isFree: true }, ...GLOWS];

export function GlowPicker({ effect, ...tileProps }: EffectControlProps) {
  return (
    <TileGrid label={strings.effects.glow}>
      {GLOW_OPTIONS.map(({ id, name, isFree }) => (
        <EffectTile
          key={name}
          settingName="glowId"
          lookId={effect.lookId}
          glowId={id}
          backgroundOnly={effect.backgroundOnly}
          name={name}
          isFree={isFree}
          isSelected={id === effect.glowId}
          style={styles.tile}
          {...tileProps}
        />
      ))}
    </TileGrid>
  );
}

// Landscape tiles keep the sheet low, so that the preview above it shows each selection.
const styles = StyleSheet.create({ tile: { width: '33.33%', aspectRatio: 1.45 } });
