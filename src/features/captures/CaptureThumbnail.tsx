import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Capture } from '@/domain/capture';
import { Icon } from '@/ui/Icon';
import { colors, gradients } from '@/ui/tokens';

import { useFileUri } from './useFileUri';

interface CaptureThumbnailProps {
  capture: Pick<Capture, 'type' | 'thumbUri'>;
  /** Gives the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the control around it carries the label. Shows an icon until the picture exists. */
export function CaptureThumbnail({ capture, style }: CaptureThumbnailProps) {
  const uri = useFileUri(capture.thumbUri);
  return (
    <View aria-hidden testID="capture-thumbnail" style={[styles.frame, style]}>
      {capture.thumbUri === null && <Icon icon={capture.type === 'photo' ? ImageIcon : Film} />}
      {uri !== null && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
    backgroundImage: gradients.placeholder,
  },
});
