import Download from 'lucide-react-native/icons/download';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { colors, radii } from '@/ui/tokens';

import { FieldRow, PanelRow, PanelSection } from './PanelRows';
import { useFakeState, type FakesProps } from './useFakeState';
import type { OutputFile, OutputTarget } from '../fakes/fakeState';

const TARGET_LABELS: Record<OutputTarget, string> = {
  library: 'Photo library',
  'share-sheet': 'Share sheet',
  stories: 'Stories',
};

function downloadFile({ uri, fileName }: OutputFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export function SharingSection({ fakes }: FakesProps) {
  const { outputFiles } = useFakeState(fakes);
  return (
    <PanelSection title="Saving and sharing">
      <PanelRow label={`Files since launch: ${outputFiles.length}`}>
        {outputFiles.map((file) => (
          <ListRow
            key={file.uri}
            label={file.fileName}
            description={`${TARGET_LABELS[file.target]}, ${Math.round(file.byteCount / 1000)} KB`}
            accessory={<Icon icon={Download} />}
            onPress={() => downloadFile(file)}
            style={styles.file}
          />
        ))}
      </PanelRow>
      <FieldRow
        fakes={fakes}
        field="libraryPermission"
        label="Photo library access"
        choices={{ Granted: 'granted', Denied: 'denied' }}
      />
      <FieldRow
        fakes={fakes}
        field="shareOutcome"
        label="Share sheet"
        choices={{
          Shares: 'shared',
          Dismissed: 'dismissed',
          Missing: 'unavailable',
          'Tap again': 'gesture-required',
        }}
      />
      <FieldRow
        fakes={fakes}
        field="storiesAvailability"
        label="Instagram"
        choices={{
          Installed: 'available',
          'Not installed': 'not-installed',
          'No app id': 'not-configured',
        }}
      />
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  file: { borderRadius: radii.md, backgroundColor: colors.surfaceRaised },
});
