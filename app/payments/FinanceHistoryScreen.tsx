import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMembershipFinance } from '@/api/generated/finance';
import type { ScreenProps } from '@/app/navigation/types';
import { ChargeHistoryList } from '@/components/finance/ChargeHistoryList';
import { FinanceHeader } from '@/components/finance/FinanceHeader';
import { PassHistoryList } from '@/components/finance/PassHistoryList';
import { PaymentHistoryList } from '@/components/finance/PaymentHistoryList';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { TabStrip } from '@/components/ui/TabStrip';
import { joinDetails } from '@/utils/text';

const SECTIONS = ['charges', 'payments', 'passes'] as const;
const LISTS_BY_SECTION = {
  charges: ChargeHistoryList,
  payments: PaymentHistoryList,
  passes: PassHistoryList,
};

export function FinanceHistoryScreen({ route }: ScreenProps<'FinanceHistory'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetMembershipFinance(route.params.membershipId);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('charges');
  const HistoryList = LISTS_BY_SECTION[section];
  const header = (
    <FinanceHeader
      title={t('finance.history.title')}
      subtitle={joinDetails(query.data?.participantName, query.data?.clubName)}
    />
  );
  const tabs = SECTIONS.map((value) => ({ value, label: t(`finance.history.${value}`) }));

  return (
    <ScreenLoader header={header} query={query} skeleton={<RowsSkeleton showAvatar={false} />}>
      {(finance) => (
        <ScreenFrame
          header={header}
          tabStrip={<TabStrip tabs={tabs} value={section} onChange={setSection} />}
        >
          <HistoryList finance={finance} />
        </ScreenFrame>
      )}
    </ScreenLoader>
  );
}
