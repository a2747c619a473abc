import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MonthTotal } from '@/api/generated/api.schemas';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatters } from '@/hooks/useFormatters';
import { formatMoney } from '@/utils/money';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;
const THOUSAND_MINOR = 100_000;
const MILLION_MINOR = 100_000_000;

interface ReceivedChartProps {
  months: MonthTotal[];
  currency: string;
}

export function ReceivedChart({ months, currency }: ReceivedChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatMonth, formatMonthYear } = useFormatters();
  const maxReceivedMinor = Math.max(1, ...months.map((total) => total.receivedMinor));

  function formatCompactAmount(amountMinor: number): string {
    if (amountMinor < THOUSAND_MINOR) return String(Math.round(amountMinor / 100));
    const isMillions = amountMinor >= MILLION_MINOR;
    const scaledAmount = amountMinor / (isMillions ? MILLION_MINOR : THOUSAND_MINOR);
    const roundedAmount = Number(scaledAmount.toFixed(scaledAmount < 10 ? 1 : 0));
    const value = String(roundedAmount).replace('.', t('common.units.decimalSeparator'));
    return t(isMillions ? 'finance.club.millions' : 'finance.club.thousands', { value });
  }

  return (
    <Card>
      <Inline gap="xs" align="flex-end">
        {months.map(({ month, receivedMinor }, index) => {
          const isCurrent = index === months.length - 1;
          const height = Math.max(
            MIN_BAR_HEIGHT,
            (receivedMinor / maxReceivedMinor) * MAX_BAR_HEIGHT,
          );
          return (
            <Stack
              key={month}
              accessible
              role="img"
              aria-label={`${formatMonthYear(month)}: ${formatMoney(receivedMinor, currency)}`}
              fill
              gap="xs"
              align="center"
            >
              <Text variant="badge" align="center" tone={isCurrent ? 'primary' : 'default'}>
                {formatCompactAmount(receivedMinor)}
              </Text>
              <View
                style={[
                  styles.bar,
                  { height, backgroundColor: isCurrent ? colors.accent : colors.inverseSurface },
                ]}
              />
              <Text variant="caption" tone="secondary" numberOfLines={1}>
                {formatMonth(month).slice(0, 3)}
              </Text>
            </Stack>
          );
        })}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { width: '64%', borderTopLeftRadius: RADIUS.chip, borderTopRightRadius: RADIUS.chip },
});
