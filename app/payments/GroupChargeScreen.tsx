import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CreateGroupChargeInput } from '@/api/generated/api.schemas';
import { useCreateGroupCharge } from '@/api/generated/charges';
import { useListClubGroups } from '@/api/generated/groups';
import type { ScreenProps } from '@/app/navigation/types';
import { ChargeForm } from '@/components/finance/ChargeForm';
import { FinanceHeader } from '@/components/finance/FinanceHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Screen } from '@/components/ui/Screen';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { useConfirm } from '@/hooks/useConfirm';
import { formatMoney } from '@/utils/money';
import { showSuccessToast } from '@/utils/toast';

export function GroupChargeScreen({ route, navigation }: ScreenProps<'GroupCharge'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { clubId } = route.params;
  const createGroupCharge = useCreateGroupCharge();
  const query = useListClubGroups(clubId, {
    query: {
      select: ({ items }) =>
        items.filter((group) => group.groupType === 'group' && group.activeMemberCount > 0),
    },
  });
  const header = (
    <FinanceHeader
      title={t('finance.groupCharge.title')}
      subtitle={t('finance.club.groupChargeHint')}
    />
  );

  async function saveCharges(data: CreateGroupChargeInput, groupId: string): Promise<boolean> {
    const group = query.data?.find(({ id }) => id === groupId);
    if (!group) throw new Error(`groupId=${groupId} has no active members`);
    const isConfirmed = await confirm({
      title: t('finance.groupCharge.confirmTitle', { count: group.activeMemberCount }),
      message: t('finance.groupCharge.confirmMessage', {
        groupName: group.name,
        amount: formatMoney(data.amountMinor, group.currency),
      }),
      confirmLabel: t('common.confirm'),
    });
    if (!isConfirmed) return false;

    const { chargeCount } = await createGroupCharge.mutateAsync({ id: groupId, data });
    showSuccessToast(t('finance.groupCharge.added', { count: chargeCount }));
    navigation.goBack();
    return true;
  }

  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton />}>
      {(groups) =>
        groups[0] ? (
          <ChargeForm
            header={header}
            currency={groups[0].currency}
            groupOptions={groups.map((group) => ({
              value: group.id,
              label: group.name,
              description: t('common.students', { count: group.activeMemberCount }),
            }))}
            onSubmit={saveCharges}
          />
        ) : (
          <Screen header={header}>
            <EmptyState
              icon="account-group-outline"
              title={t('finance.groupCharge.emptyTitle')}
              message={t('finance.groupCharge.emptyMessage')}
              action={{
                label: t('finance.club.addStudent'),
                onPress: () => navigation.navigate('AddStudent', { clubId }),
              }}
            />
          </Screen>
        )
      }
    </ScreenLoader>
  );
}
