import { useState } from 'react';
import { Platform, Share } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { ChoiceRow, PanelSection } from './PanelRows';
import type { FakesProps } from './useFakeState';
import { formatReport } from '../selfTest/formatReport';
import { runSelfTest } from '../selfTest/runSelfTest';

function describeDevice(): string {
  if (Platform.OS === 'ios') return `iOS ${Platform.Version}`;
  if (Platform.OS !== 'android') return navigator.userAgent;
  const { Manufacturer, Model, Release } = Platform.constants;
  return `${Manufacturer} ${Model}, Android ${Release}`;
}

const REPORT_ACTION =
  Platform.OS === 'web'
    ? { label: 'Copy report', run: (report: string) => navigator.clipboard.writeText(report) }
    : { label: 'Share report', run: (message: string) => Share.share({ message }) };

export function SelfTestSection({ fakes }: FakesProps) {
  const services = useServices();
  const [includesTimings, setIncludesTimings] = useState(true);
  const [runningStepName, setRunningStepName] = useState<string | null>(null);
  const [report, setReport] = useState<string | null>(null);

  function suspendCamera() {
    fakes.updateState({ appState: 'background' });
    return () => fakes.updateState({ appState: 'active' });
  }

  function onStepStart(name: string) {
    // After a native crash, Metro's last log line names the step.
    console.info(`Self-test: ${name}`);
    setRunningStepName(name);
  }

  async function startSelfTest() {
    setReport(null);
    const results = await runSelfTest(services, { includesTimings, suspendCamera, onStepStart });
    setRunningStepName(null);
    setReport(formatReport(`${services.buildSettings.appVersion} on ${describeDevice()}`, results));
  }

  return (
    <PanelSection title="Self-test">
      <ChoiceRow
        label="Timing steps"
        choices={{ 'With timings': true, 'Without timings': false }}
        value={includesTimings}
        onChange={setIncludesTimings}
      />
      <Button
        variant="primary"
        label={runningStepName ?? 'Run self-test'}
        disabled={runningStepName !== null}
        onPress={startSelfTest}
      />
      {report !== null && (
        <>
          <Button label={REPORT_ACTION.label} onPress={() => REPORT_ACTION.run(report)} />
          <Text selectable testID="self-test-report" variant="footnote">
            {report}
          </Text>
        </>
      )}
    </PanelSection>
  );
}
