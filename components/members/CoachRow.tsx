import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CoachContact } from '@/api/generated/api.schemas';
import { useRemoveCoach, useTransferClub } from '@/api/generated/coaches';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { useUserId } from '@/context/auth';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

import { UserContactRow } from './UserContactRow';
import { useRemovalAction } from './useRemovalAction';

interface CoachRowProps {
  clubId: string;
  coach: CoachContact;
  isViewedByOwner: boolean;
}

export function CoachRow({ clubId, coach, isViewedByOwner }: CoachRowProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = coach;
  const isCurrentUser = useUserId() === userId;
  const runConfirmedAction = useConfirmedAction();
  const transferClub = useTransferClub();
  const removeCoach = useRemoveCoach();
  const removalAction = useRemovalAction({
    listName: 'coaches',
    contact: coach,
    removeContact: () => removeCoach.mutateAsync({ id: clubId, userId }),
  });
  const transferAction: SheetAction = {
    icon: 'crown-outline',
    label: t('members.coaches.transfer'),
    onPress: () =>
      runConfirmedAction({
        title: t('members.coaches.transferTitle'),
        message: t('members.coaches.transferMessage', { name: coach.displayName }),
        confirmLabel: t('members.coaches.transfer'),
        runAction: () => transferClub.mutateAsync({ id: clubId, data: { userId } }),
        successMessage: t('members.coaches.transferred'),
      }),
  };

  function getActions(): SheetAction[] {
    if (coach.role === 'owner') return [];
    if (isViewedByOwner) return [transferAction, removalAction];
    return isCurrentUser ? [removalAction] : [];
  }

  return (
    <UserContactRow
      contact={coach}
      roleLabel={t(`members.coaches.roles.${coach.role}`)}
      actions={getActions()}
    />
  );
}
