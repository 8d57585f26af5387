import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sun from 'lucide-react-native/icons/sun';
import { useTransition, type PropsWithChildren } from 'react';

import { SPEEDS, type Capture } from '@/domain/capture';
import { getErrorCode } from '@/domain/errors';
import { addAnimatedPhoto } from '@/features/captures/captureThunks';
import { toastShown } from '@/features/toast/toastSlice';
import { useAppDispatch } from '@/store/hooks';
import { IconButton } from '@/ui/IconButton';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { strings } from '@/ui/strings';

import { useEditCapture } from '../useEditCapture';
import { focusOnMount } from './focusOnMount';
import type { PanelName } from './PanelHeader';
import { Tool, ToolRow } from './Tool';

const SPEED_CONTROL_WIDTH = 156;
const PANEL_ICONS = { effect: SlidersHorizontal, light: Sun };

interface CaptureToolProps {
  capture: Capture;
  disabled: boolean;
}

function AnimateTool({ capture, disabled }: CaptureToolProps) {
  const dispatch = useAppDispatch();
  const [isPending, startTransition] = useTransition();

  async function animatePhoto() {
    try {
      router.push(`/review/${await dispatch(addAnimatedPhoto(capture))}`);
      dispatch(toastShown(strings.review.animated));
    } catch (error) {
      dispatch(
        toastShown(strings.review.formatAnimateError(strings.errors[getErrorCode(error)].message)),
      );
    }
  }

  return (
    <Tool caption={strings.review.animate}>
      <IconButton
        icon={Clapperboard}
        variant="surface"
        label={strings.review.animate}
        disabled={disabled || isPending}
        onPress={() => startTransition(animatePhoto)}
      />
    </Tool>
  );
}

function SpeedTool({ capture, disabled }: CaptureToolProps) {
  const editCapture = useEditCapture(capture.id);
  return (
    <Tool caption={strings.review.speed}>
      <SegmentedControl
        label={strings.review.speed}
        values={SPEEDS}
        selectedValue={capture.speed}
        getValueLabel={strings.review.formatSpeed}
        disabled={disabled}
        onChange={(speed) => editCapture({ speed })}
        style={{ minWidth: SPEED_CONTROL_WIDTH }}
      />
    </Tool>
  );
}

interface MainToolsProps extends CaptureToolProps {
  /** The button of this panel takes the keyboard focus back. */
  closedPanelName?: PanelName;
  onOpenPanel: (panelName: PanelName) => void;
}

/** `children` are further tools. */
export function MainTools(props: PropsWithChildren<MainToolsProps>) {
  const { capture, disabled, closedPanelName, onOpenPanel, children } = props;
  const isPhoto = capture.type === 'photo';
  const panelNames: PanelName[] = isPhoto ? ['effect', 'light'] : ['effect'];
  const MediaTool = isPhoto ? AnimateTool : SpeedTool;
  return (
    <ToolRow>
      {panelNames.map((panelName) => (
        <Tool key={panelName} caption={strings.review.panels[panelName]}>
          <IconButton
            ref={panelName === closedPanelName ? focusOnMount : undefined}
            icon={PANEL_ICONS[panelName]}
            variant="surface"
            label={strings.review.panels[panelName]}
            disabled={disabled}
            onPress={() => onOpenPanel(panelName)}
          />
        </Tool>
      ))}
      <MediaTool capture={capture} disabled={disabled} />
      {children}
    </ToolRow>
  );
}
