import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAnnouncement } from '@/api/generated/announcements';
import type { Announcement } from '@/api/generated/api.schemas';
import { FAILURE_TOAST_OPTIONS } from '@/api/mutationToasts';
import { AuthorLine } from '@/components/ui/AuthorLine';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';

export function AnnouncementCard({ announcement }: { announcement: Announcement }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const confirm = useConfirm();
  const deleteAnnouncement = useDeleteAnnouncement(FAILURE_TOAST_OPTIONS);
  const { id, clubName, groupName } = announcement;
  const authorName = announcement.authorName ?? clubName;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('notifications.announcements.deleteTitle'),
      message: t('notifications.announcements.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteAnnouncement.mutate({ id });
  }

  return (
    <Card>
      <AuthorLine
        name={authorName}
        caption={formatDateTime(announcement.createdAt)}
        actions={
          announcement.canDelete && (
            <IconButton
              icon="trash-can-outline"
              tone="secondary"
              label={t('notifications.announcements.delete')}
              disabled={deleteAnnouncement.isPending || deleteAnnouncement.isSuccess}
              onPress={() => void confirmDeletion()}
            />
          )
        }
      />
      <Text selectable>{announcement.text}</Text>
      <Inline wrap>
        <Badge
          tone={groupName ? 'neutral' : 'primary'}
          label={groupName ?? t('notifications.announcements.wholeClub')}
        />
        <Text variant="caption" tone="secondary">
          {clubName}
        </Text>
      </Inline>
    </Card>
  );
}
