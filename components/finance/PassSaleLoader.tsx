import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListClubGroups } from '@/api/generated/groups';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Screen } from '@/components/ui/Screen';
import { ScreenLoader } from '@/components/ui/ScreenLoader';

import type { FinanceFormProps } from './FinanceFormLoader';
import { PassSaleForm } from './PassSaleForm';

/** Loads the pass types of the student's group, then renders the sale form. */
export function PassSaleLoader({ finance, header }: FinanceFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clubId } = finance;
  const groupId = finance.group?.id;
  const query = useListClubGroups(clubId, {
    query: { select: ({ items }) => items.find((group) => group.id === groupId)?.passTypes ?? [] },
  });

  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton />}>
      {(passTypes) =>
        passTypes.length > 0 ? (
          <PassSaleForm finance={finance} header={header} passTypes={passTypes} />
        ) : (
          <Screen header={header}>
            <EmptyState
              icon="ticket-confirmation-outline"
              title={t('finance.sale.emptyTitle')}
              message={t('finance.sale.emptyMessage')}
              action={{
                label: t('finance.sale.editGroup'),
                onPress: () => navigation.navigate('GroupEditor', { clubId, groupId }),
              }}
            />
          </Screen>
        )
      }
    </ScreenLoader>
  );
}
