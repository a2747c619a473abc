import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetPass } from '@/api/generated/passes';
import type { ScreenProps } from '@/app/navigation/types';
import { FinanceHeader } from '@/components/finance/FinanceHeader';
import { FinanceSkeleton } from '@/components/finance/FinanceSkeleton';
import { PassDetailsContent } from '@/components/finance/PassDetailsContent';
import { Screen } from '@/components/ui/Screen';
import { joinDetails } from '@/utils/text';

export function PassScreen({ route }: ScreenProps<'Pass'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetPass(route.params.passId);

  return (
    <Screen
      header={
        <FinanceHeader
          title={t('finance.pass.title')}
          subtitle={joinDetails(query.data?.participantName, query.data?.clubName)}
        />
      }
      query={query}
      skeleton={<FinanceSkeleton />}
    >
      {(pass) => <PassDetailsContent pass={pass} />}
    </Screen>
  );
}
