import { useCallback, useLayoutEffect, useRef, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCaptureEffect, type Capture } from '@/domain/capture';
import type { EffectSettings } from '@/domain/effects';
import { resolveEffect } from '@/domain/exportPolicy';
import { BackgroundOnlyButton } from '@/features/effects/BackgroundOnlyButton';
import { GlowButton } from '@/features/effects/GlowButton';
import { GlowPicker } from '@/features/effects/GlowPicker';
import { IntensitySlider } from '@/features/effects/IntensitySlider';
import { LookGrid } from '@/features/effects/LookGrid';
import { LookGridButton } from '@/features/effects/LookGridButton';
import { LookStrip } from '@/features/effects/LookStrip';
import { selectExportPolicy } from '@/features/entitlement/selectExportPolicy';
import type { RenderOutput } from '@/services/RenderService';
import { useAppSelector } from '@/store/hooks';
import { Sheet } from '@/ui/Sheet';
import { strings } from '@/ui/strings';
import { spacing } from '@/ui/tokens';

import { useEditCapture } from '../useEditCapture';
import { Tool, ToolRow } from './Tool';

interface EffectPanelProps {
  capture: Capture;
  output: RenderOutput;
  onEdit: () => void;
}

/** The camera's effect controls, applied to a capture. `children` are further tools. */
export function EffectPanel(props: PropsWithChildren<EffectPanelProps>) {
  const { capture, output, children } = props;
  const policy = useAppSelector(selectExportPolicy);
  const editCapture = useEditCapture(capture.id);
  const [sheetName, setSheetName] = useState<'looks' | 'glow' | null>(null);
  const effect = resolveEffect(capture, policy);

  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });
  const changeEffect = useCallback(
    (changes: Partial<EffectSettings>) => {
      const editedEffect = { ...getCaptureEffect(latestProps.current.capture), ...changes };
      editCapture({ editedEffect });
      latestProps.current.onEdit();
    },
    [editCapture],
  );
  const controlProps = { output, effect, onChange: changeEffect };

  return (
    <>
      <View style={styles.strip}>
        <LookStrip
          {...controlProps}
          isPaused={sheetName !== null}
          onOpenGrid={() => setSheetName('looks')}
        />
      </View>
      <IntensitySlider effect={effect} onChange={changeEffect} />
      <ToolRow>
        <Tool caption={strings.effects.allLooks}>
          <LookGridButton variant="surface" onPress={() => setSheetName('looks')} />
        </Tool>
        <Tool caption={strings.effects.glow}>
          <GlowButton variant="surface" effect={effect} onPress={() => setSheetName('glow')} />
        </Tool>
        {policy.isBackgroundOnlyEnabled && (
          <Tool caption={strings.review.background}>
            <BackgroundOnlyButton variant="surface" effect={effect} onChange={changeEffect} />
          </Tool>
        )}
        {children}
      </ToolRow>
      {sheetName && (
        <Sheet title={strings.effects[sheetName]} onClosed={() => setSheetName(null)}>
          {(closeSheet) =>
            sheetName === 'glow' ? (
              <GlowPicker {...controlProps} />
            ) : (
              <LookGrid
                {...controlProps}
                onChange={(changes) => {
                  changeEffect(changes);
                  closeSheet();
                }}
              />
            )
          }
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ strip: { marginHorizontal: -spacing.lg } });
