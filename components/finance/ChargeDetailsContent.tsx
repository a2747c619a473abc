import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChargeDetails } from '@/api/generated/api.schemas';
import { PaymentNoticeSection } from '@/components/notices/PaymentNoticeSection';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Figure } from '@/components/ui/Figure';
import { Inline } from '@/components/ui/Inline';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { formatMoney } from '@/utils/money';

import { CancelChargeButton } from './CancelChargeButton';
import { ChargeStatusBadge } from './ChargeStatusBadge';
import { PaymentDetailsSection } from './PaymentDetailsSection';
import { PaymentRow } from './PaymentRow';
import { RecordOriginRows } from './RecordOriginRows';

export function ChargeDetailsContent({ charge }: { charge: ChargeDetails }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { currency, passId, lessonId } = charge;

  return (
    <>
      <Text role="heading" variant="headline">
        {charge.description}
      </Text>
      <Inline wrap>
        <Figure label={t('finance.amount')} value={formatMoney(charge.amountMinor, currency)} />
        {charge.status === 'due' && (
          <Figure
            label={t('finance.charge.remaining')}
            value={formatMoney(charge.remainingMinor, currency)}
            tone={charge.overdueDayCount > 0 ? 'error' : 'primary'}
          />
        )}
      </Inline>
      <PaymentNoticeSection chargeId={charge.id} />
      <Card>
        <DetailRow label={t('finance.status')} value={<ChargeStatusBadge charge={charge} />} />
        <DetailRow label={t('finance.charge.dueDate')} value={formatDate(charge.dueDate)} />
        <RecordOriginRows record={charge} />
        {charge.cancelledByName ? (
          <DetailRow label={t('finance.charge.cancelledBy')} value={charge.cancelledByName} />
        ) : null}
      </Card>
      {passId && (
        <Row
          icon="ticket-confirmation-outline"
          title={t('finance.charge.openPass')}
          onPress={() => navigation.navigate('Pass', { passId })}
        />
      )}
      {lessonId && (
        <Row
          icon="account-clock-outline"
          title={t('finance.charge.openLesson')}
          onPress={() => navigation.navigate('Lesson', { lessonId })}
        />
      )}
      <Stack gap="sm">
        <SectionHeader title={t('finance.history.payments')} />
        {charge.payments.map((payment) => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            allocatedMinor={payment.allocatedMinor}
            currency={currency}
            canVoid={charge.isCoach}
          />
        ))}
        {charge.payments.length === 0 && (
          <Text tone="secondary">{t('finance.charge.noPayments')}</Text>
        )}
      </Stack>
      {charge.isGuardian && charge.status === 'due' && <PaymentDetailsSection source={charge} />}
      {charge.isCoach && charge.status !== 'cancelled' && <CancelChargeButton charge={charge} />}
    </>
  );
}
