import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DashboardOverview } from '@/api/generated/api.schemas';
import { Inline } from '@/components/ui/Inline';
import { StatTile } from '@/components/ui/StatTile';
import { formatMoney } from '@/utils/money';

export function ClubTotals({ overview }: { overview: DashboardOverview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: clubId, currency } = overview.club;

  return (
    <Inline wrap align="stretch">
      <StatTile
        icon="inbox-arrow-down-outline"
        value={overview.pendingApplicationCount}
        label={t('manage.sections.Applications')}
        onPress={() => navigation.navigate('Applications', { clubId })}
      />
      <StatTile
        icon="alert-circle-outline"
        value={formatMoney(overview.debtMinor, currency)}
        label={t('manage.sections.Debts')}
        onPress={() => navigation.navigate('Debts', { clubId })}
      />
      <StatTile
        icon="account-group-outline"
        value={overview.studentCount}
        label={t('manage.sections.Roster')}
        onPress={() => navigation.navigate('Roster', { clubId })}
      />
    </Inline>
  );
}
