import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DashboardOverview } from '@/api/generated/api.schemas';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';

import { ClubSections } from './ClubSections';
import { ClubTotals } from './ClubTotals';
import { DayAgenda } from './DayAgenda';
import { UnmarkedEntries } from './UnmarkedEntries';

export function ClubOverview({ overview }: { overview: DashboardOverview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: clubId, published, role } = overview.club;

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
      {overview.pendingPaymentNoticeCount > 0 && (
        <Row
          icon="cash-check"
          title={t('manage.paymentNotices', { count: overview.pendingPaymentNoticeCount })}
          onPress={() => navigation.navigate('ClubFinance', { clubId })}
        />
      )}
      <UnmarkedEntries key={clubId} overview={overview} />
      <ClubSections clubId={clubId} />
    </>
  );
}
