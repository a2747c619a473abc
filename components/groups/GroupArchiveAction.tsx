import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import type { Group } from '@/api/generated/api.schemas';
import { useArchiveGroup } from '@/api/generated/groups';
import { Row } from '@/components/ui/Row';
import { useConfirm } from '@/hooks/useConfirm';
import { showErrorToast } from '@/utils/toast';

interface GroupArchiveActionProps {
  group: Group;
  onArchived: () => void;
}

export function GroupArchiveAction({ group, onArchived }: GroupArchiveActionProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const archiveGroup = useArchiveGroup({
    mutation: { onError: (error) => showErrorToast(getErrorMessage(error)) },
  });

  async function confirmArchiving(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('clubs.groupEditor.archiveTitle', { name: group.name }),
      message: t(`clubs.groupEditor.archiveMessage.${group.groupType}`),
      confirmLabel: t('clubs.groupEditor.archiveConfirm'),
      destructive: true,
    });
    if (isConfirmed) archiveGroup.mutate({ id: group.id }, { onSuccess: onArchived });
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
