import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet } from 'react-native';

import { useGetLatestCaptureQuery } from '@/features/captures/capturesApi';
import { CaptureThumbnail } from '@/features/captures/CaptureThumbnail';
import { Icon } from '@/ui/Icon';
import { strings } from '@/ui/strings';
import { colors, radii } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

export function GalleryButton({ disabled }: { disabled: boolean }) {
  const { data: latestCapture } = useGetLatestCaptureQuery();
  return (
    <Touchable
      label={strings.camera.gallery}
      disabled={disabled}
      onPress={() => router.navigate('/gallery')}
      style={styles.button}
    >
      {latestCapture ? (
        <CaptureThumbnail capture={latestCapture} style={styles.thumbnail} />
      ) : (
        <Icon icon={Images} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.overlay,
  },
  thumbnail: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1.5,
    borderRadius: radii.md,
    borderColor: colors.text,
  },
});
