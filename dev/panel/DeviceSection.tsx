import { UPRIGHT_TILT, type Tilt } from '@/domain/tilt';
import { Slider } from '@/ui/Slider';

import { ChoiceRow, FieldRow, PanelRow, PanelSection } from './PanelRows';
import { useFakeState, type FakesProps } from './useFakeState';

const MAX_TILT_DEGREES = 45;
const TILT_AXES: { field: keyof Tilt; label: string }[] = [
  { field: 'pitchDegrees', label: 'Pitch' },
  { field: 'rollDegrees', label: 'Roll' },
];

export function DeviceSection({ fakes }: FakesProps) {
  const { tilt } = useFakeState(fakes);
  return (
    <PanelSection title="Device">
      <FieldRow
        fakes={fakes}
        field="appState"
        label="App state (Background interrupts a recording)"
        choices={{ Active: 'active', Inactive: 'inactive', Background: 'background' }}
      />
      <FieldRow
        fakes={fakes}
        field="availableBytes"
        label="Free storage (None makes exports fail)"
        choices={{ Actual: null, '150 MB': 150e6, None: 0 }}
      />
      <ChoiceRow
        label="Tilt"
        choices={{ Sensor: false, Manual: true }}
        value={tilt !== null}
        onChange={(isManual) => fakes.updateState({ tilt: isManual ? UPRIGHT_TILT : null })}
      />
      {tilt &&
        TILT_AXES.map(({ field, label }) => (
          <PanelRow key={field} label={`${label}: ${tilt[field]}°`}>
            <Slider
              label={label}
              value={tilt[field]}
              minimum={-MAX_TILT_DEGREES}
              maximum={MAX_TILT_DEGREES}
              step={5}
              onChange={(degrees) => fakes.updateState({ tilt: { ...tilt, [field]: degrees } })}
            />
          </PanelRow>
        ))}
    </PanelSection>
  );
}
