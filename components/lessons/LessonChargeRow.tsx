import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LessonCharge } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { formatMoney } from '@/utils/money';

export function LessonChargeRow({
  charge,
  currency,
}: {
  charge: LessonCharge;
  currency: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPaid = charge.status === 'paid';

  return (
    <Row
      icon="wallet-outline"
      title={formatMoney(charge.amountMinor, currency)}
      subtitle={t('lessons.charge')}
      trailing={
        <Badge
          label={t(isPaid ? 'lessons.paid' : 'lessons.unpaid')}
          tone={isPaid ? 'success' : 'warning'}
        />
      }
      onPress={() => navigation.navigate('Charge', { chargeId: charge.id })}
    />
  );
}
