import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CurrencyTotal } from '@/api/generated/api.schemas';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/utils/money';

interface FamilyTotalRowProps {
  totals: CurrencyTotal[];
  onPress: () => void;
}

export function FamilyTotalRow({ totals, onPress }: FamilyTotalRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row
      showChevron
      title={t('finance.family.total')}
      subtitle={t('finance.family.switchHint')}
      onPress={onPress}
      trailing={totals.map(({ currency, unpaidMinor, debtMinor }) => (
        <Stack key={currency} gap="none" align="flex-end">
          <Text variant="section" tone="primary">
            {formatMoney(unpaidMinor, currency)}
          </Text>
          {debtMinor > 0 && (
            <Text variant="badge" tone="error">
              {t('finance.debtAmount', { amount: formatMoney(debtMinor, currency) })}
            </Text>
          )}
        </Stack>
      ))}
    />
  );
}
