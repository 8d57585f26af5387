import { router } from 'expo-router';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useListCapturesInfiniteQuery } from '@/features/captures/capturesApi';
import { navigateBack, navigateToCamera } from '@/features/shell/navigation';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { LoadingIndicator } from '@/ui/LoadingIndicator';
import { Notice } from '@/ui/Notice';
import { Screen, ScreenHeader } from '@/ui/Screen';
import { StatusMessage } from '@/ui/StatusMessage';
import { strings } from '@/ui/strings';
import { colors, radii, sizes, spacing } from '@/ui/tokens';

import { CaptureList } from './CaptureList';
import { usePhotoImport } from './usePhotoImport';

export function GalleryScreen() {
  const { gallery, common } = strings;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useListCapturesInfiniteQuery();
  const captures = useMemo(() => data?.pages.flat(), [data]);
  const photoImport = usePhotoImport();
  const importButtonProps = {
    icon: ImagePlus,
    label: gallery.importPhoto,
    isBusy: photoImport.isImporting,
    onPress: photoImport.pickPhoto,
  };

  function renderContent() {
    if (isError) {
      return (
        <StatusMessage icon={TriangleAlert} {...strings.errors['database-unavailable']}>
          <Button variant="primary" label={common.retry} onPress={refetch} />
        </StatusMessage>
      );
    }
    if (!captures) return <LoadingIndicator />;
    if (captures.length === 0) {
      return (
        <StatusMessage icon={Images} {...gallery.empty}>
          <Button variant="primary" label={common.backToCamera} onPress={navigateToCamera} />
          <Button {...importButtonProps} />
        </StatusMessage>
      );
    }
    return (
      <>
        <CaptureList
          captures={captures}
          bottomInset={paddingBottom + sizes.button}
          onEndReached={hasNextPage ? fetchNextPage : undefined}
        />
        <View style={[styles.footer, { paddingBottom }]}>
          <Button isCompact variant="primary" style={styles.importButton} {...importButtonProps} />
        </View>
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={gallery.title}
        onBack={navigateBack}
        accessory={
          <IconButton
            icon={Settings}
            variant="surface"
            label={strings.settings.title}
            onPress={() => router.navigate('/settings')}
          />
        }
      />
      {photoImport.errorMessages.length > 0 && (
        <ScrollView style={styles.errors}>
          <Notice
            isError
            icon={TriangleAlert}
            title={gallery.importFailed}
            message={photoImport.errorMessages.join('\n')}
          >
            <Button
              isCompact
              label={common.close}
              onPress={photoImport.clearErrors}
              style={styles.closeButton}
            />
          </Notice>
        </ScrollView>
      )}
      {renderContent()}
      {photoImport.isDragging && (
        <View style={styles.dropArea}>
          <StatusMessage icon={ImagePlus} {...gallery.drop} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  errors: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '40%',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
  },
  closeButton: { flexGrow: 1 },
  footer: { position: 'absolute', bottom: 0, alignSelf: 'center', pointerEvents: 'box-none' },
  importButton: { boxShadow: `0 4px 16px ${colors.backdrop}` },
  dropArea: {
    position: 'absolute',
    inset: spacing.sm,
    borderRadius: radii.xl,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.track,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
});
