import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton } from './IconButton';

interface HeaderMenuProps {
  title: string;
  actions: readonly SheetAction[];
}

/** A header button that opens `actions` in a bottom sheet. */
export function HeaderMenu({ title, actions }: HeaderMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconButton
        variant="header"
        icon="dots-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        visible={isSheetVisible}
        title={title}
        actions={actions}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
