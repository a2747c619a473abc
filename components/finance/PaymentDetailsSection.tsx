import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MembershipFinance } from '@/api/generated/api.schemas';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';
import { formatIban, removeIban } from '@/utils/iban';
import { formatAmount, formatMoney } from '@/utils/money';

import { CopyableValue } from './CopyableValue';

interface PaymentDetailsSectionProps {
  source: Pick<MembershipFinance, 'clubName' | 'currency' | 'paymentDetails' | 'bankTransfer'>;
}

export function PaymentDetailsSection({ source }: PaymentDetailsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { clubName, currency, paymentDetails, bankTransfer } = source;
  if (paymentDetails === null) return null;

  const recipientDetails = bankTransfer
    ? removeIban(paymentDetails, bankTransfer.iban)
    : paymentDetails;

  return (
    <Stack gap="sm">
      <SectionHeader title={t('finance.details.title')} />
      {paymentDetails ? (
        <Card>
          {recipientDetails ? <CopyableValue label={clubName} value={recipientDetails} /> : null}
          {bankTransfer && (
            <CopyableValue
              label={t('finance.details.iban')}
              value={formatIban(bankTransfer.iban)}
              clipboardText={bankTransfer.iban}
            />
          )}
          {bankTransfer && bankTransfer.amountMinor > 0 && (
            <CopyableValue
              label={t('finance.amount')}
              value={formatMoney(bankTransfer.amountMinor, currency)}
              clipboardText={formatAmount(bankTransfer.amountMinor)
                .replace(/\s/g, '')
                .replace(',', '.')}
            />
          )}
          {bankTransfer && (
            <CopyableValue label={t('finance.details.purpose')} value={bankTransfer.purpose} />
          )}
        </Card>
      ) : (
        <Banner message={t('finance.details.missing')} />
      )}
    </Stack>
  );
}
