import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Inline } from '@/components/ui/Inline';
import { LinkButton } from '@/components/ui/LinkButton';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Row } from '@/components/ui/Row';
import { RADIUS } from '@/constants/theme';
import type { PhotoUpload } from '@/hooks/usePhotoUploads';

interface PhotoUploadRowProps {
  upload: PhotoUpload;
  onRetry: () => void;
  onRemove: () => void;
}

export function PhotoUploadRow({ upload, onRetry, onRemove }: PhotoUploadRowProps): ReactElement {
  const { t } = useTranslation();
  const thumbnail = (
    <Image source={{ uri: upload.uri }} accessibilityLabel="" style={styles.thumbnail} />
  );

  if (!upload.errorMessage) {
    return (
      <Row
        title={t('photos.uploading')}
        leading={thumbnail}
        trailing={<ProgressRing label={t('photos.uploading')} progress={upload.progress} />}
      />
    );
  }

  return (
    <Row
      title={t('photos.uploadFailed')}
      titleTone="error"
      subtitle={upload.errorMessage}
      leading={thumbnail}
    >
      <Inline wrap gap="lg">
        <LinkButton label={t('common.retry')} onPress={onRetry} />
        <LinkButton label={t('common.remove')} tone="secondary" onPress={onRemove} />
      </Inline>
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 42, borderRadius: RADIUS.chip },
});
