import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Participant } from '@/api/generated/api.schemas';
import { useListGuardians } from '@/api/generated/guardians';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

interface ChildActionsProps {
  child: Participant;
  isRemoving: boolean;
  /** Called after the user confirms the removal. */
  onRemove: () => Promise<unknown>;
}

export function ChildActions({ child, isRemoving, onRemove }: ChildActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runConfirmedAction = useConfirmedAction();
  const guardians = useListGuardians(child.id, { query: { staleTime: 0 } });
  // Without a current list of guardians, the confirmation names the worse outcome.
  const hasOtherGuardian = guardians.isSuccess && guardians.data.items.length > 1;
  const outcome = hasOtherGuardian ? 'unlink' : 'erase';

  function confirmRemoval(): Promise<void> {
    return runConfirmedAction({
      title: t(`profile.children.${outcome}.title`),
      message: t(`profile.children.${outcome}.message`, { name: child.name }),
      confirmLabel: t(hasOtherGuardian ? 'common.remove' : 'account.deletePermanently'),
      runAction: onRemove,
      successMessage: t('profile.children.removed'),
    });
  }

  return (
    <Stack gap="sm">
      <Row
        icon="account-multiple-outline"
        title={t('profile.children.guardians')}
        subtitle={t('profile.children.guardiansHint')}
        onPress={() => navigation.navigate('Guardians', { participantId: child.id })}
      />
      <Row
        icon="account-remove-outline"
        title={t('profile.children.remove')}
        titleTone="error"
        showChevron={false}
        disabled={isRemoving || guardians.isFetching}
        onPress={() => void confirmRemoval()}
      />
    </Stack>
  );
}
