import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Application } from '@/api/generated/api.schemas';
import { useGetClub } from '@/api/generated/clubs';
import { useListParticipants } from '@/api/generated/participants';
import { ApplicationBadges } from '@/components/enrollment/ApplicationBadges';
import { ApplyForm } from '@/components/enrollment/ApplyForm';
import { Confirmation } from '@/components/ui/Confirmation';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { Inline } from '@/components/ui/Inline';
import { Screen } from '@/components/ui/Screen';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { useNotificationPermissionPrompt } from '@/hooks/useNotificationPermissionPrompt';

import type { ScreenProps } from '../navigation/types';

export function ApplyScreen({ route, navigation }: ScreenProps<'Apply'>): ReactElement {
  const { t } = useTranslation();
  const clubQuery = useGetClub(route.params.clubId);
  const participantsQuery = useListParticipants();
  const promptForNotifications = useNotificationPermissionPrompt();
  const [application, setApplication] = useState<Application>();
  const header = (
    <Header
      title={t('enrollment.apply.title')}
      subtitle={clubQuery.data?.name}
      watermarkText={t('enrollment.apply.watermark')}
    />
  );

  function handleApplied(createdApplication: Application): void {
    setApplication(createdApplication);
    void promptForNotifications();
  }

  if (application) {
    return (
      <Screen header={header}>
        <Confirmation
          title={t('enrollment.apply.sentTitle')}
          message={t('enrollment.apply.sentMessage')}
          action={{
            label: t('enrollment.mine.title'),
            onPress: () => navigation.replace('MyApplications'),
          }}
          secondaryAction={{ label: t('enrollment.apply.backToClub'), onPress: navigation.goBack }}
        >
          <Inline wrap gap="xs" justify="center">
            <ApplicationBadges application={application} />
          </Inline>
        </Confirmation>
      </Screen>
    );
  }

  return (
    <ScreenLoader header={header} query={clubQuery} skeleton={<FormSkeleton />}>
      {(club) => (
        <ScreenLoader header={header} query={participantsQuery} skeleton={<FormSkeleton />}>
          {({ items }) => (
            <ApplyForm
              header={header}
              club={club}
              initialGroupId={route.params.groupId}
              participants={items}
              onRefused={() => void clubQuery.refetch()}
              onApplied={handleApplied}
            />
          )}
        </ScreenLoader>
      )}
    </ScreenLoader>
  );
}
