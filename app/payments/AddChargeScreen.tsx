import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CreateGroupChargeRequest } from '@/api/generated/api.schemas';
import { useCreateCharge } from '@/api/generated/charges';
import type { ScreenProps } from '@/app/navigation/types';
import { ChargeForm } from '@/components/finance/ChargeForm';
import { MembershipFormLoader } from '@/components/finance/MembershipFormLoader';
import { showSuccessToast } from '@/utils/toast';

export function AddChargeScreen({ route, navigation }: ScreenProps<'AddCharge'>): ReactElement {
  const { t } = useTranslation();
  const { membershipId } = route.params;
  const chargeMutation = useCreateCharge();

  async function saveCharge(charge: CreateGroupChargeRequest): Promise<void> {
    await chargeMutation.mutateAsync({ data: { ...charge, membershipId } });
    showSuccessToast(t('finance.charge.added'));
    navigation.goBack();
  }

  return (
    <MembershipFormLoader membershipId={membershipId} title={t('finance.charge.newTitle')}>
      {({ finance, header }) => (
        <ChargeForm header={header} currency={finance.currency} onSubmit={saveCharge} />
      )}
    </MembershipFormLoader>
  );
}
