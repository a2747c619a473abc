import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Charge, MembershipFinance } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { getDateInZone } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { ChargeStatusBadge } from './ChargeStatusBadge';

export type ClubUnits = Pick<MembershipFinance, 'currency' | 'timeZone'>;

export function ChargeRow({ charge, units }: { charge: Charge; units: ClubUnits }): ReactElement {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();
  const navigation = useNavigation();
  const { currency, timeZone } = units;

  function getSubtitle(): string {
    const date = formatDayMonth(getDateInZone(charge.paidAt ?? charge.createdAt, timeZone));
    if (charge.method) return joinDetails(date, t(`finance.methods.${charge.method}`));
    if (charge.paidMinor > 0) {
      return t('finance.charge.partPaid', {
        paid: formatMoney(charge.paidMinor, currency),
        total: formatMoney(charge.amountMinor, currency),
      });
    }
    return t(charge.passId ? 'finance.charge.boughtOn' : 'finance.charge.addedOn', { date });
  }

  return (
    <Row
      title={charge.description}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('Charge', { chargeId: charge.id })}
      trailing={
        <>
          <Text variant="section" tone={charge.status === 'cancelled' ? 'secondary' : 'default'}>
            {formatMoney(
              charge.status === 'due' ? charge.remainingMinor : charge.amountMinor,
              currency,
            )}
          </Text>
          <ChargeStatusBadge charge={charge} />
        </>
      }
    >
      {charge.isAwaitingConfirmation && (
        <Badge tone="primary" label={t('finance.awaitingConfirmation')} />
      )}
    </Row>
  );
}
