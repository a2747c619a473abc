import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Participant } from '@/api/generated/api.schemas';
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

  function confirmRemoval(): Promise<void> {
    return runConfirmedAction({
      title: t('profile.children.removeTitle'),
      message: t('profile.children.removeMessage', { name: child.name }),
      confirmLabel: t('common.remove'),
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
        disabled={isRemoving}
        onPress={() => void confirmRemoval()}
      />
    </Stack>
  );
}
