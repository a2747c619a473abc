import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { DashboardOverview } from '@/api/generated/api.schemas';
import { getGetClubScheduleQueryOptions } from '@/api/generated/schedule';
import { ClubSections } from '@/components/manage/ClubSections';
import { ClubTotals } from '@/components/manage/ClubTotals';
import { DayAgenda } from '@/components/manage/DayAgenda';
import { UnmarkedEntries } from '@/components/manage/UnmarkedEntries';
import { Banner } from '@/components/ui/Banner';
import { useNow } from '@/hooks/useNow';
import { getDateInZone } from '@/utils/dates';
import { getWeekRange } from '@/utils/schedule';

export function ClubOverview({ overview }: { overview: DashboardOverview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { id: clubId, published, role, timeZone } = overview.club;
  const today = getDateInZone(useNow(), timeZone);

  // The week schedule leads to the attendance sheets that are available offline.
  useEffect(() => {
    void queryClient.prefetchQuery(getGetClubScheduleQueryOptions(clubId, getWeekRange(today)));
  }, [queryClient, clubId, today]);

  return (
    <>
      {!published && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          title={t('manage.unpublished.title')}
          message={t('manage.unpublished.message')}
          action={
            role === 'owner'
              ? {
                  label: t('manage.unpublished.action'),
                  onPress: () => navigation.navigate('ClubEditor', { clubId }),
                }
              : undefined
          }
        />
      )}
      <ClubTotals overview={overview} />
      <DayAgenda overview={overview} />
      <UnmarkedEntries key={clubId} overview={overview} />
      <ClubSections clubId={clubId} />
    </>
  );
}
