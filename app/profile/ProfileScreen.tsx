import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMe } from '@/api/generated/account';
import { useListParticipants } from '@/api/generated/participants';
import { InboxButton } from '@/components/notifications/InboxButton';
import { AccountCard } from '@/components/profile/AccountCard';
import { AccountCardSkeleton } from '@/components/profile/AccountCardSkeleton';
import { ChildrenSection } from '@/components/profile/ChildrenSection';
import { ClubLinksSection } from '@/components/profile/ClubLinksSection';
import { SettingsSection } from '@/components/profile/SettingsSection';
import { UnverifiedEmailBanner } from '@/components/profile/UnverifiedEmailBanner';
import { Header } from '@/components/ui/Header';
import { QueryBanner } from '@/components/ui/QueryBanner';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useQueryState } from '@/hooks/useQueryState';

/** Sections load separately, so that sign-out stays available when the account cannot be loaded. */
export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const userQuery = useGetMe();
  const participantsQuery = useListParticipants();
  const hasUserError = useQueryState(userQuery).status === 'error';

  function refetchSections(): Promise<unknown> {
    return Promise.all([userQuery.refetch(), participantsQuery.refetch()]);
  }

  return (
    <ScreenFrame
      header={
        <Header
          title={t('common.tabs.profile')}
          subtitle={t('profile.subtitle')}
          watermarkText={t('profile.watermark')}
          actions={<InboxButton />}
        />
      }
    >
      <QueryBanner query={userQuery} />
      <ScrollContent onRefresh={refetchSections}>
        <QueryContent
          query={{ ...userQuery, refetch: refetchSections }}
          skeleton={<AccountCardSkeleton />}
        >
          {(user) => <AccountCard user={user} />}
        </QueryContent>
        {userQuery.data?.isEmailVerified === false && <UnverifiedEmailBanner />}
        {!hasUserError && <ChildrenSection query={participantsQuery} />}
        <ClubLinksSection />
        <SettingsSection user={userQuery.data} />
      </ScrollContent>
    </ScreenFrame>
  );
}
