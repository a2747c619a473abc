import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MembershipFinance } from '@/api/generated/api.schemas';
import { Banner } from '@/components/ui/Banner';
import { Figure } from '@/components/ui/Figure';
import { Inline } from '@/components/ui/Inline';
import { formatMoney } from '@/utils/money';

import { ChargeSection } from './ChargeSection';
import { PassCard } from './PassCard';
import { PaymentDetailsSection } from './PaymentDetailsSection';

const RECENT_PAID_COUNT = 3;

interface FinanceSummaryProps {
  finance: MembershipFinance;
  /** A coach's actions, under the passes. */
  actions?: ReactNode;
}

/** One membership's figures. Coaches and families see this same component. */
export function FinanceSummary({ finance, actions }: FinanceSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { membershipId, balanceMinor, debtMinor, currency, charges } = finance;

  const activePasses = finance.passes.filter((pass) => pass.status === 'active');
  const debts = charges.filter((charge) => charge.overdueDayCount > 0);
  const dueCharges = charges.filter(
    (charge) => charge.status === 'due' && charge.overdueDayCount === 0,
  );
  const recentPaidCharges = charges
    .filter((charge) => charge.status === 'paid')
    .slice(-RECENT_PAID_COUNT)
    .reverse();
  const needsPass =
    finance.billingMode === 'pass' &&
    finance.membershipStatus === 'active' &&
    finance.group !== null &&
    !activePasses.some((pass) => pass.validFrom <= finance.today);

  return (
    <>
      <Inline wrap>
        <Figure
          label={t('finance.balance')}
          value={formatMoney(balanceMinor, currency)}
          tone={balanceMinor > 0 ? 'success' : 'default'}
        />
        {balanceMinor < 0 && (
          <Figure
            label={t('finance.ofWhichOverdue')}
            value={formatMoney(debtMinor, currency)}
            tone={debtMinor > 0 ? 'error' : 'secondary'}
          />
        )}
      </Inline>
      {balanceMinor > 0 && (
        <Banner
          tone="success"
          message={t('finance.creditExplanation', { amount: formatMoney(balanceMinor, currency) })}
        />
      )}
      {activePasses.map((pass) => (
        <PassCard
          key={pass.id}
          pass={pass}
          today={finance.today}
          onPress={() => navigation.navigate('Pass', { passId: pass.id })}
        />
      ))}
      {needsPass && <Banner tone="warning" message={t('finance.pass.noValidPass')} />}
      {actions}
      <ChargeSection title={t('finance.debts')} charges={debts} units={finance} />
      <ChargeSection
        title={t('finance.due')}
        charges={dueCharges}
        units={finance}
        emptyMessage={t(debts.length > 0 ? 'finance.nothingElseDue' : 'finance.nothingDue')}
        action={{
          label: t('finance.paidHistory'),
          onPress: () => navigation.navigate('FinanceHistory', { membershipId }),
        }}
      />
      {finance.isGuardian && <PaymentDetailsSection source={finance} />}
      <ChargeSection title={t('finance.paid')} charges={recentPaidCharges} units={finance} />
    </>
  );
}
