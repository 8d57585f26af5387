import { StyleSheet } from 'react-native';

import { LOOKS } from '@/rendering/looks';
import { strings } from '@/ui/strings';

import type { EffectControlProps } from './EffectControlProps';
import { LookTile } from './LookTile';
import { TileGrid } from './TileGrid';

/** `onChange` is also called for the selected look, so that any press can close the sheet. */
export function LookGrid({ effect, ...tileProps }: EffectControlProps) {
  return (
    <TileGrid label={strings.effects.allLooks}>
      {LOOKS.map((look) => (
        <LookTile
          key={look.id}
          look={look}
          backgroundOnly={effect.backgroundOnly}
          isSelected={look.id === effect.lookId}
          style={styles.tile}
          {...tileProps}
        />
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({ tile: { width: '25%', aspectRatio: 1 } });
