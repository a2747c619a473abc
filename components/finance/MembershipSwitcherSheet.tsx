import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MembershipFinance } from '@/api/generated/api.schemas';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

interface MembershipSwitcherSheetProps {
  visible: boolean;
  onDismiss: () => void;
  memberships: MembershipFinance[];
  value: string;
  onChange: (membershipId: string) => void;
}

export function MembershipSwitcherSheet({
  memberships,
  ...sheetProps
}: MembershipSwitcherSheetProps): ReactElement {
  const { t } = useTranslation();

  function describeMembership(finance: MembershipFinance): string {
    const { group, membershipStatus, balanceMinor, debtMinor, currency } = finance;
    return joinDetails(
      group?.name ?? t('common.individualLessons'),
      membershipStatus !== 'active' && t(`finance.membershipStatuses.${membershipStatus}`),
      balanceMinor < 0
        ? t('finance.family.unpaidAmount', { amount: formatMoney(-balanceMinor, currency) })
        : t('finance.family.allPaid'),
      debtMinor > 0 && t('finance.overdueAmount', { amount: formatMoney(debtMinor, currency) }),
    );
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t('finance.family.switchTitle')}
      options={memberships.map((finance) => ({
        value: finance.membershipId,
        label: joinDetails(finance.participantName, finance.clubName),
        description: describeMembership(finance),
      }))}
    />
  );
}
