import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pass } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { SegmentedBar } from '@/components/ui/SegmentedBar';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';

interface PassCardProps {
  pass: Pass;
  today: string;
  onPress?: () => void;
}

export function PassCard({ pass, today, onPress }: PassCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayMonth, formatDateRange } = useFormatters();
  const { name, status, visits, visitsLeft, validFrom, validTo } = pass;

  const isActive = status === 'active';
  const tone = isActive ? 'onDark' : 'default';
  const validityText =
    isActive && validFrom <= today
      ? t('finance.pass.validUntil', { date: formatDayMonth(validTo) })
      : formatDateRange(validFrom, validTo);
  const visitsText =
    visitsLeft === null
      ? t('finance.pass.unlimited')
      : t('finance.pass.visitsLeft', { count: visitsLeft });
  const statusText = isActive ? visitsText : t(`finance.pass.statuses.${status}`);

  return (
    <Card
      variant={isActive ? 'dark' : 'filled'}
      aria-label={joinDetails(name, statusText, validityText)}
      onPress={onPress}
    >
      <Inline gap="md">
        <Stack fill>
          <Text variant="section" tone={tone} numberOfLines={3}>
            {name}
          </Text>
        </Stack>
        {isActive && visitsLeft !== null ? (
          <Inline gap="xs" align="baseline">
            <Text variant="headline" tone="accent">
              {visitsLeft}
            </Text>
            <Text tone={tone}>{t('finance.pass.visitsLeftLabel', { count: visitsLeft })}</Text>
          </Inline>
        ) : (
          <Badge tone={isActive ? 'primary' : 'neutral'} label={statusText} />
        )}
      </Inline>
      {isActive && visits !== null && visitsLeft !== null && (
        <SegmentedBar isOnDark filledCount={visitsLeft} totalCount={visits} />
      )}
      <Text variant="caption" tone={isActive ? 'onDarkSecondary' : 'secondary'}>
        {validityText}
      </Text>
    </Card>
  );
}
