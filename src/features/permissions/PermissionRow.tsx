import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import { StyleSheet, View } from 'react-native';

import type { PermissionName, PermissionStatus } from '@/services/PermissionService';
import { Icon } from '@/ui/Icon';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

const ICONS = { camera: Camera, microphone: Mic };

export function PermissionRow({
  name,
  status,
}: {
  name: PermissionName;
  status: PermissionStatus;
}) {
  const texts = strings.permissions[name];
  return (
    <View accessible style={styles.row}>
      <Icon icon={ICONS[name]} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text>{texts.name}</Text>
          {status !== 'undetermined' && (
            <Text variant="label" color={status === 'denied' ? 'danger' : 'textSecondary'}>
              {strings.permissions.statusNames[status]}
            </Text>
          )}
        </View>
        <Text variant="footnote" color="textSecondary">
          {texts.reason}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
