import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '@/adapters/types/photoEditor';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { SheetProps } from '@/components/ui/Sheet';

interface PhotoSourceSheetProps extends Omit<SheetProps, 'children'> {
  onSelect: (source: PhotoSource) => void;
  extraActions?: SheetAction[];
}

export function PhotoSourceSheet({
  onSelect,
  extraActions = [],
  ...sheetProps
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        { icon: 'camera-outline', label: t('photos.takePhoto'), onPress: () => onSelect('camera') },
        {
          icon: 'image-multiple-outline',
          label: t('photos.chooseFromLibrary'),
          onPress: () => onSelect('library'),
        },
        ...extraActions,
      ]}
    />
  );
}
