import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/api/generated/api.schemas';
import { useDeleteClubPhoto, useReorderClubPhotos } from '@/api/generated/photos';
import { FAILURE_TOAST_OPTIONS } from '@/api/mutationToasts';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

interface ClubPhotoSheetProps {
  club: Club;
  /** Null hides the sheet. */
  photoId: string | null;
  onDismiss: () => void;
}

/** Moves or deletes one photo of a club. */
export function ClubPhotoSheet({
  club,
  photoId,
  onDismiss,
}: ClubPhotoSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const runConfirmedAction = useConfirmedAction();
  const reorderPhotos = useReorderClubPhotos(FAILURE_TOAST_OPTIONS);
  const deletePhoto = useDeleteClubPhoto();

  const currentIds = club.photos.map((photo) => photo.id);
  if (!photoId || !currentIds.includes(photoId)) return null;
  const index = currentIds.indexOf(photoId);

  const movePhoto = (targetIndex: number): void => {
    const photoIds = currentIds.filter((id) => id !== photoId);
    photoIds.splice(targetIndex, 0, photoId);
    reorderPhotos.mutate({ id: club.id, data: { photoIds } });
  };

  const confirmDeletion = (): Promise<void> =>
    runConfirmedAction({
      title: t('photos.deleteTitle'),
      message: t('photos.deleteClubMessage'),
      confirmLabel: t('common.delete'),
      runAction: () => deletePhoto.mutateAsync({ id: club.id, photoId }),
      successMessage: t('photos.deleted'),
    });

  return (
    <ActionSheet
      visible
      title={t('photos.position', { position: index + 1, total: currentIds.length })}
      onDismiss={onDismiss}
      actions={[
        {
          icon: 'star-outline',
          label: t('photos.makeCover'),
          disabled: index === 0,
          onPress: () => movePhoto(0),
        },
        {
          icon: 'arrow-left',
          label: t('photos.moveEarlier'),
          disabled: index === 0,
          onPress: () => movePhoto(index - 1),
        },
        {
          icon: 'arrow-right',
          label: t('photos.moveLater'),
          disabled: index === currentIds.length - 1,
          onPress: () => movePhoto(index + 1),
        },
        {
          icon: 'trash-can-outline',
          label: t('photos.delete'),
          destructive: true,
          onPress: () => void confirmDeletion(),
        },
      ]}
    />
  );
}
