import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '@/adapters/types/photoEditor';
import { useAdapters } from '@/context/adapters';
import { showErrorToast } from '@/utils/toast';

import { useConfirm } from './useConfirm';

const CROP_PRESETS = {
  club: { width: 1600, height: 1200, hasCircleOverlay: false },
  profile: { width: 800, height: 800, hasCircleOverlay: true },
};

const COMPRESS_OPTIONS = { maxSidePixels: 1600, quality: 0.8 };

interface PhotoPickerOptions {
  cropPreset: keyof typeof CROP_PRESETS;
  selectionLimit: number;
  /** Called with the JPEG URI of each photo as soon as it is cropped and compressed. */
  onPhotoReady: (uri: string) => void;
}

/** Returns a function that requests the permission, then picks, crops and compresses photos. */
export function usePhotoPicker({
  cropPreset,
  selectionLimit,
  onPhotoReady,
}: PhotoPickerOptions): (source: PhotoSource) => void {
  const { t } = useTranslation();
  const { photoEditor, system } = useAdapters();
  const confirm = useConfirm();

  async function explainDeniedPermission(source: PhotoSource): Promise<void> {
    const shouldOpenSettings = await confirm({
      title: t(`photos.permission.${source}.title`),
      message: t(`photos.permission.${source}.message`),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) await system.openSettings();
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    if (!(await photoEditor.requestPermission(source))) return explainDeniedPermission(source);

    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({
      mediaTypes: 'images',
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: true,
      selectionLimit,
    });
    // Some Android pickers ignore `selectionLimit`.
    for (const asset of assets?.slice(0, selectionLimit) ?? []) {
      const croppedUri = await photoEditor.cropImage(asset.uri, {
        ...CROP_PRESETS[cropPreset],
        title: t('photos.cropTitle'),
        confirmLabel: t('common.done'),
        cancelLabel: t('common.cancel'),
      });
      if (croppedUri) onPhotoReady(await photoEditor.compressImage(croppedUri, COMPRESS_OPTIONS));
    }
  }

  return (source) => void pickPhotos(source).catch(() => showErrorToast(t('photos.pickFailed')));
}
