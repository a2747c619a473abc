import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { setProfilePhoto, useDeleteProfilePhoto } from '@/api/generated/photos';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { usePhotoUploads } from '@/hooks/usePhotoUploads';

import { PhotoSourceSheet } from './PhotoSourceSheet';

const AVATAR_SIZE = 88;

interface ProfilePhotoPickerProps {
  name: string;
  photoUrl: string | null;
}

/** The user's avatar, which uploads, replaces or deletes their photo. */
export function ProfilePhotoPicker({ name, photoUrl }: ProfilePhotoPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const runConfirmedAction = useConfirmedAction();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const deletePhoto = useDeleteProfilePhoto();
  const { uploads, startUpload, removeUpload } = usePhotoUploads(setProfilePhoto);
  const pendingUpload = uploads.find((upload) => !upload.errorMessage);
  const failedUpload = uploads.find((upload) => upload.errorMessage);
  const pickPhoto = usePhotoPicker({
    cropPreset: 'profile',
    selectionLimit: 1,
    onPhotoReady: (uri) => {
      if (failedUpload) removeUpload(failedUpload.uri);
      startUpload(uri);
    },
  });

  function confirmDeletion(): Promise<void> {
    return runConfirmedAction({
      title: t('photos.deleteTitle'),
      message: t('photos.deleteProfileMessage'),
      confirmLabel: t('common.delete'),
      runAction: () => deletePhoto.mutateAsync(),
      successMessage: t('photos.deleted'),
    });
  }

  const extraActions: SheetAction[] = [];
  if (failedUpload) {
    extraActions.push({
      icon: 'refresh',
      label: t('photos.retryUpload'),
      description: failedUpload.errorMessage,
      onPress: () => startUpload(failedUpload.uri),
    });
  }
  if (photoUrl) {
    extraActions.push({
      icon: 'trash-can-outline',
      label: t('photos.delete'),
      destructive: true,
      onPress: () => void confirmDeletion(),
    });
  }

  return (
    <>
      <Touchable
        aria-label={t('photos.changeProfilePhoto')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Avatar name={name} photoUrl={pendingUpload?.uri ?? photoUrl} size={AVATAR_SIZE} />
        {pendingUpload && (
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.circle,
              { backgroundColor: colors.photoOverlay },
            ]}
          >
            <ProgressRing
              isOnDark
              label={t('photos.uploading')}
              progress={pendingUpload.progress}
            />
          </View>
        )}
        <View
          style={[
            styles.circle,
            styles.badge,
            { backgroundColor: failedUpload ? colors.error : colors.inverseSurface },
          ]}
        >
          <Icon name={failedUpload ? 'refresh' : 'camera'} size={16} tone="inverse" />
        </View>
      </Touchable>
      <PhotoSourceSheet
        visible={isSheetVisible}
        title={t('photos.profilePhoto')}
        extraActions={extraActions}
        onSelect={pickPhoto}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: RADIUS.card },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  badge: { position: 'absolute', right: 0, bottom: 0, width: 30, height: 30 },
});
