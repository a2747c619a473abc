import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/api/generated/api.schemas';
import { addClubPhoto } from '@/api/generated/photos';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { usePhotoUploads } from '@/hooks/usePhotoUploads';

import { ClubPhotoSheet } from './ClubPhotoSheet';
import { PhotoGrid } from './PhotoGrid';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoUploadRow } from './PhotoUploadRow';

const MAX_PHOTO_COUNT = 10;

export function ClubPhotoEditor({ club }: { club: Club }): ReactElement {
  const { t } = useTranslation();
  const [isSourceSheetVisible, setIsSourceSheetVisible] = useState(false);
  const [selectedPhotoId, setSelectedPhotoId] = useState<string | null>(null);
  const { uploads, startUpload, removeUpload } = usePhotoUploads((body, options) =>
    addClubPhoto(club.id, body, options),
  );
  const selectionLimit = MAX_PHOTO_COUNT - club.photos.length - uploads.length;
  const pickPhotos = usePhotoPicker({
    cropPreset: 'club',
    selectionLimit,
    onPhotoReady: startUpload,
  });

  return (
    <Stack gap="sm">
      <PhotoGrid
        photos={club.photos}
        onPhotoPress={setSelectedPhotoId}
        onAddPress={selectionLimit > 0 ? () => setIsSourceSheetVisible(true) : undefined}
      />
      {uploads.map((upload) => (
        <PhotoUploadRow
          key={upload.uri}
          upload={upload}
          onRetry={() => startUpload(upload.uri)}
          onRemove={() => removeUpload(upload.uri)}
        />
      ))}
      <Text variant="caption" tone="secondary">
        {t(club.photos.length > 0 ? 'photos.editHint' : 'photos.emptyHint', {
          photoCount: club.photos.length,
          limit: MAX_PHOTO_COUNT,
        })}
      </Text>
      <PhotoSourceSheet
        visible={isSourceSheetVisible}
        title={t('photos.add')}
        onSelect={pickPhotos}
        onDismiss={() => setIsSourceSheetVisible(false)}
      />
      <ClubPhotoSheet
        club={club}
        photoId={selectedPhotoId}
        onDismiss={() => setSelectedPhotoId(null)}
      />
    </Stack>
  );
}
