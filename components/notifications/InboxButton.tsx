import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetUnreadCount } from '@/api/generated/notifications';
import { IconButton } from '@/components/ui/IconButton';

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useGetUnreadCount();

  return (
    <IconButton
      variant="header"
      icon="bell-outline"
      label={t('notifications.inbox.open')}
      badgeCount={data?.unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
