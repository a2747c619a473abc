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
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        variant="header"
        icon="dots-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={title}
        actions={actions}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
