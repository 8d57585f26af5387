import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { DEFAULT_EFFECT_SETTINGS, type Look } from '@/domain/effects';
import { useServices } from '@/services/ServicesContext';
import { gradients } from '@/ui/tokens';

import type { EffectControlProps } from './EffectControlProps';
import { EffectTile, type EffectTileProps } from './EffectTile';

interface LookTileProps
  extends
    Omit<EffectControlProps, 'effect'>,
    Pick<EffectTileProps, 'isSelected' | 'ref' | 'style' | 'tabIndex'> {
  look: Look;
  backgroundOnly: boolean;
  isPaused?: boolean;
}

/** A live thumbnail. Its intensity is fixed, so that the looks differ at intensity 0 too. */
export const LookTile = memo(function LookTile(props: LookTileProps) {
  const { output, look, backgroundOnly, isPaused, onChange, ...tileProps } = props;
  const { views } = useServices();
  const effect = useMemo(
    () => ({ ...DEFAULT_EFFECT_SETTINGS, lookId: look.id, backgroundOnly }),
    [look.id, backgroundOnly],
  );
  return (
    <EffectTile
      name={look.name}
      isFree={look.isFree}
      onSelect={() => onChange({ lookId: look.id })}
      {...tileProps}
    >
      <views.EffectTileView
        output={output}
        effect={effect}
        isPaused={isPaused}
        style={styles.picture}
      />
    </EffectTile>
  );
});

const styles = StyleSheet.create({
  picture: { position: 'absolute', inset: 0, backgroundImage: gradients.placeholder },
});
