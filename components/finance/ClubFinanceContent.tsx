import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubFinance } from '@/api/generated/api.schemas';
import { PendingPaymentNotices } from '@/components/notices/PendingPaymentNotices';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Inline } from '@/components/ui/Inline';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/utils/money';

import { ReceivedChart } from './ReceivedChart';

export function ClubFinanceContent({
  clubId,
  finance,
}: {
  clubId: string;
  finance: ClubFinance;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency, debtMinor, debtorCount } = finance;

  return (
    <>
      <Card variant="dark">
        <Stack accessible gap="none">
          <Text variant="caption" tone="onDarkSecondary">
            {t('finance.club.received')}
          </Text>
          <Text variant="title" tone="onDark">
            {formatMoney(finance.receivedMinor, currency)}
          </Text>
        </Stack>
        <Inline wrap justify="space-between">
          {finance.receivedByMethod.map(({ method, amountMinor }) => (
            <Stack key={method} accessible gap="none">
              <Text variant="caption" tone="onDarkSecondary">
                {t(`finance.methods.${method}`)}
              </Text>
              <Text variant="section" tone="accent">
                {formatMoney(amountMinor, currency)}
              </Text>
            </Stack>
          ))}
        </Inline>
      </Card>
      <Inline wrap>
        <Figure label={t('finance.due')} value={formatMoney(finance.dueMinor, currency)} />
        <Figure
          label={t('finance.overdue')}
          value={formatMoney(debtMinor, currency)}
          tone={debtMinor > 0 ? 'error' : 'secondary'}
        />
      </Inline>
      <PendingPaymentNotices clubId={clubId} />
      <Stack gap="sm">
        <Row
          icon="alert-circle-outline"
          title={t('finance.debts')}
          subtitle={
            debtorCount > 0
              ? t('finance.club.debtorCount', { count: debtorCount })
              : t('finance.club.noDebts')
          }
          onPress={() => navigation.navigate('Debts', { clubId })}
        />
        <Row
          icon="account-cash-outline"
          title={t('finance.club.balances')}
          subtitle={t('finance.club.balancesHint')}
          onPress={() => navigation.navigate('Balances', { clubId })}
        />
        <Row
          icon="receipt-text-plus-outline"
          title={t('finance.groupCharge.title')}
          subtitle={t('finance.club.groupChargeHint')}
          onPress={() => navigation.navigate('GroupCharge', { clubId })}
        />
      </Stack>
      <Stack gap="sm">
        <SectionHeader title={t('finance.club.chartTitle')} />
        <ReceivedChart months={finance.months} currency={currency} />
      </Stack>
    </>
  );
}
