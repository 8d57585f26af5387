import { FieldRow, PanelRow, PanelSection } from './PanelRows';
import { useFakeState, type FakesProps } from './useFakeState';

const PERMISSION_CHOICES = {
  'Not asked': 'undetermined',
  Granted: 'granted',
  Denied: 'denied',
} as const;

export function CameraSection({ fakes }: FakesProps) {
  const { brightnessLevel, isFakeCameraInUse } = useFakeState(fakes);
  return (
    <PanelSection title="Camera">
      <PanelRow label={`Screen brightness: ${Math.round(brightnessLevel * 100)}%`} />
      <FieldRow
        fakes={fakes}
        field="cameraSource"
        label="Source (reloads the page)"
        choices={{ Automatic: 'automatic', Webcam: 'device', Fake: 'fake' }}
      />
      {isFakeCameraInUse && <FakeCameraRows fakes={fakes} />}
    </PanelSection>
  );
}

function FakeCameraRows({ fakes }: FakesProps) {
  return (
    <>
      <FieldRow
        fakes={fakes}
        field="cameraPermission"
        label="Camera permission"
        choices={PERMISSION_CHOICES}
      />
      <FieldRow
        fakes={fakes}
        field="microphonePermission"
        label="Microphone permission"
        choices={PERMISSION_CHOICES}
      />
      <FieldRow
        fakes={fakes}
        field="cameraFault"
        label="Camera fault"
        choices={{ None: 'none', Missing: 'missing', Busy: 'busy', 'No frames': 'no-frames' }}
      />
      <FieldRow
        fakes={fakes}
        field="isMicrophoneBusy"
        label="Microphone"
        choices={{ Available: false, Busy: true }}
      />
      <FieldRow
        fakes={fakes}
        field="hasSceneMotion"
        label="Scene"
        choices={{ Moving: true, Still: false }}
      />
      <FieldRow
        fakes={fakes}
        field="noiseStandardDeviation"
        label="Sensor noise"
        choices={{ None: 0, '1 level': 1, '4 levels': 4, '12 levels': 12 }}
      />
    </>
  );
}
