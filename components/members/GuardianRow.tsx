import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Guardian } from '@/api/generated/api.schemas';
import { useRemoveGuardian } from '@/api/generated/guardians';

import { UserContactRow } from './UserContactRow';
import { useRemovalAction } from './useRemovalAction';

interface GuardianRowProps {
  participantId: string;
  guardian: Guardian;
  canRemove: boolean;
}

export function GuardianRow({
  participantId,
  guardian,
  canRemove,
}: GuardianRowProps): ReactElement {
  const { t } = useTranslation();
  const removeGuardian = useRemoveGuardian();
  const removalAction = useRemovalAction({
    listName: 'guardians',
    contact: guardian,
    removeContact: () => removeGuardian.mutateAsync({ id: participantId, userId: guardian.userId }),
  });

  return (
    <UserContactRow
      contact={guardian}
      roleLabel={guardian.isPrimary ? t('members.guardians.primary') : undefined}
      actions={canRemove ? [removalAction] : []}
    />
  );
}
