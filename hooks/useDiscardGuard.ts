import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/**
 * Asks for confirmation before the screen is removed while `hasUnsavedChanges` is true.
 * `shouldSkip` is evaluated at the time of the navigation, e.g. to allow one that follows a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, shouldSkip?: () => boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (shouldSkip?.()) {
      navigation.dispatch(data.action);
      return;
    }

    void confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      destructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
