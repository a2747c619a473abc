import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CoachContact, Guardian } from '@/api/generated/api.schemas';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { useUserId } from '@/context/auth';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

interface RemovalOptions {
  listName: 'guardians' | 'coaches';
  contact: Guardian | CoachContact;
  removeContact: () => Promise<unknown>;
}

/** Returns the action that ends a guardian's or a coach's access, worded as leaving for oneself. */
export function useRemovalAction({
  listName,
  contact,
  removeContact,
}: RemovalOptions): SheetAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runConfirmedAction = useConfirmedAction();
  const isCurrentUser = useUserId() === contact.userId;
  const textKey = `members.${listName}.${isCurrentUser ? 'leave' : 'remove'}` as const;

  return {
    icon: isCurrentUser ? 'exit-to-app' : 'account-remove-outline',
    label: t(textKey),
    destructive: true,
    onPress: () =>
      runConfirmedAction({
        title: t(`${textKey}Title`),
        message: t(`${textKey}Message`, { name: contact.displayName }),
        confirmLabel: t(textKey),
        runAction: async () => {
          await removeContact();
          if (isCurrentUser) navigation.navigate('Home', undefined, { pop: true });
        },
        successMessage: t('members.accessRemoved'),
      }),
  };
}
