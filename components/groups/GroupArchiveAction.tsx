import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/api.schemas';
import { useArchiveGroup } from '@/api/generated/groups';
import { Row } from '@/components/ui/Row';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

interface GroupArchiveActionProps {
  group: Group;
  onArchived: () => void;
}

export function GroupArchiveAction({ group, onArchived }: GroupArchiveActionProps): ReactElement {
  const { t } = useTranslation();
  const runConfirmedAction = useConfirmedAction();
  const archiveGroup = useArchiveGroup();

  function confirmArchiving(): Promise<void> {
    return runConfirmedAction({
      title: t('clubs.groupEditor.archiveTitle', { name: group.name }),
      message: t(`clubs.groupEditor.archiveMessage.${group.groupType}`),
      confirmLabel: t('clubs.groupEditor.archiveConfirm'),
      runAction: () => archiveGroup.mutateAsync({ id: group.id }, { onSuccess: onArchived }),
      successMessage: t('clubs.groupEditor.archived'),
    });
  }

  return (
    <Row
      icon="archive-outline"
      title={t('clubs.groupEditor.archive')}
      titleTone="error"
      showChevron={false}
      disabled={archiveGroup.isPending}
      onPress={() => void confirmArchiving()}
    />
  );
}
