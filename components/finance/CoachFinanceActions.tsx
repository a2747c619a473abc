import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillingGroup, MembershipFinance } from '@/api/generated/api.schemas';
import { Inline } from '@/components/ui/Inline';
import { MenuTile } from '@/components/ui/MenuTile';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { useGroupFormatters } from '@/hooks/useGroupFormatters';
import { formatMoney } from '@/utils/money';

export function CoachFinanceActions({ finance }: { finance: MembershipFinance }): ReactElement {
  const { t } = useTranslation();
  const { formatPriceUnit } = useGroupFormatters();
  const navigation = useNavigation();
  const { membershipId, personalPriceMinor } = finance;
  const currentGroup = finance.membershipStatus === 'left' ? null : finance.group;

  function describeBilling({ priceMinor, priceUnit }: BillingGroup): string {
    if (finance.billingMode === 'pass' && priceUnit === 'month')
      return t('finance.billing.modes.pass');
    const amount = formatMoney(personalPriceMinor ?? priceMinor, finance.currency);
    const price = `${amount} ${formatPriceUnit({ groupType: 'group', priceUnit })}`;
    return t(
      personalPriceMinor === null
        ? 'finance.billing.groupPrice'
        : 'finance.billing.personalPriceValue',
      { price },
    );
  }

  return (
    <Stack gap="sm">
      <Inline wrap align="stretch">
        <MenuTile
          icon="receipt-text-plus-outline"
          label={t('finance.charge.add')}
          onPress={() => navigation.navigate('AddCharge', { membershipId })}
        />
        {currentGroup && (
          <MenuTile
            icon="ticket-confirmation-outline"
            label={t('finance.sale.title')}
            onPress={() => navigation.navigate('SellPass', { membershipId })}
          />
        )}
      </Inline>
      {currentGroup && (
        <Row
          icon="tag-outline"
          title={t('finance.billing.title')}
          subtitle={describeBilling(currentGroup)}
          onPress={() => navigation.navigate('Billing', { membershipId })}
        />
      )}
    </Stack>
  );
}
