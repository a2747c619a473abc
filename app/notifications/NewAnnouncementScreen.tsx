import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListAnnouncementAudiences } from '@/api/generated/announcements';
import { AnnouncementForm } from '@/components/announcements/AnnouncementForm';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';

import type { ScreenProps } from '../navigation/types';

export function NewAnnouncementScreen({ route }: ScreenProps<'NewAnnouncement'>): ReactElement {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const query = useListAnnouncementAudiences(clubId);
  const header = (
    <Header
      title={t('notifications.announcements.create')}
      subtitle={t('notifications.announcements.subtitle')}
      watermarkText={t('notifications.announcements.watermark')}
    />
  );

  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton count={2} />}>
      {({ items }) => <AnnouncementForm header={header} clubId={clubId} audiences={items} />}
    </ScreenLoader>
  );
}
