import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CreateGroupChargeInput } from '@/api/generated/api.schemas';
import { useCreateCharge } from '@/api/generated/charges';
import type { ScreenProps } from '@/app/navigation/types';
import { ChargeForm } from '@/components/finance/ChargeForm';
import { FinanceFormLoader } from '@/components/finance/FinanceFormLoader';
import { showSavedAmountToast } from '@/components/finance/savedAmountToast';

export function AddChargeScreen({ route, navigation }: ScreenProps<'AddCharge'>): ReactElement {
  const { t } = useTranslation();
  const { membershipId } = route.params;
  const createCharge = useCreateCharge();

  async function saveCharge(charge: CreateGroupChargeInput, currency: string): Promise<void> {
    const savedCharge = await createCharge.mutateAsync({ data: { ...charge, membershipId } });
    showSavedAmountToast(t('finance.charge.added'), {
      savedMinor: savedCharge.amountMinor,
      submittedMinor: charge.amountMinor,
      currency,
    });
    navigation.goBack();
  }

  return (
    <FinanceFormLoader membershipId={membershipId} title={t('finance.charge.newTitle')}>
      {({ finance, header }) => (
        <ChargeForm
          header={header}
          currency={finance.currency}
          onSubmit={(charge) => saveCharge(charge, finance.currency)}
        />
      )}
    </FinanceFormLoader>
  );
}
