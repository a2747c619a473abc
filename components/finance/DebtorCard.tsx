import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Debtor } from '@/api/generated/api.schemas';
import { RemindButton } from '@/components/notices/RemindButton';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { startCall } from '@/utils/calls';
import { formatMoney } from '@/utils/money';

import { MemberAmountRow } from './MemberAmountRow';

export function DebtorCard({
  debtor,
  currency,
}: {
  debtor: Debtor;
  currency: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { membershipId, participantName: name, debtMinor, phone } = debtor;

  return (
    <Card variant="filled" style={styles.card}>
      <MemberAmountRow member={debtor} amount={formatMoney(debtMinor, currency)} tone="error">
        <Badge
          tone="error"
          icon="alert-circle"
          label={t('finance.overdueDays', { count: debtor.overdueDayCount })}
        />
        {debtor.isAwaitingConfirmation && (
          <Badge tone="primary" label={t('finance.awaitingConfirmation')} />
        )}
      </MemberAmountRow>
      <Inline gap="xs" style={styles.actions}>
        <Stack fill>
          <Button
            compact
            variant="form"
            label={t('finance.payment.record')}
            aria-label={t('finance.payment.recordFor', { name })}
            onPress={() =>
              navigation.navigate('RecordPayment', { membershipId, amountMinor: debtMinor })
            }
          />
        </Stack>
        {debtor.hasGuardian && <RemindButton membershipId={membershipId} />}
        {phone && (
          <IconButton
            icon="phone-outline"
            tone="primary"
            label={t('finance.club.call', { name })}
            onPress={() => startCall(phone)}
          />
        )}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  actions: { paddingLeft: SPACING.md, paddingRight: SPACING.sm, paddingBottom: SPACING.md },
});
