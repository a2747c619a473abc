import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useGroupFormatters } from '@/hooks/useGroupFormatters';
import { formatMoney } from '@/utils/money';

import { GroupSummary } from './GroupSummary';

const LOW_CAPACITY_THRESHOLD = 2;

interface GroupCardProps {
  group: Group;
  /** Without it the card has no Apply button. */
  onApply?: () => void;
}

/** A group on the club page. */
export function GroupCard({ group, onApply }: GroupCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatPassTerms } = useGroupFormatters();
  const { remainingCapacity } = group;
  const isFull = remainingCapacity === 0;
  const applyLabel = t(isFull ? 'clubs.page.joinWaitlist' : 'clubs.page.apply');

  return (
    <Card>
      <GroupSummary group={group} />
      {group.slots.length === 0 && (
        <Text variant="caption" tone="secondary">
          {t('clubs.page.noSchedule')}
        </Text>
      )}
      {group.passTypes.map((passType) => (
        <Inline key={passType.id}>
          <Icon name="ticket-confirmation-outline" size={18} tone="secondary" />
          <Stack fill>
            <Text variant="caption" tone="secondary">
              {formatPassTerms(passType)}
            </Text>
          </Stack>
          <Text variant="captionBold">{formatMoney(passType.priceMinor, group.currency)}</Text>
        </Inline>
      ))}
      {remainingCapacity !== null && (
        <Inline wrap justify="space-between">
          <Stack>
            <Badge
              tone={remainingCapacity > LOW_CAPACITY_THRESHOLD ? 'success' : 'warning'}
              label={
                isFull
                  ? t('clubs.page.groupFull')
                  : t('clubs.page.remainingCapacity', { count: remainingCapacity })
              }
            />
          </Stack>
          {onApply && (
            <Button
              compact
              variant={isFull ? 'secondary' : 'primary'}
              label={applyLabel}
              aria-label={`${applyLabel}: ${group.name}`}
              onPress={onApply}
            />
          )}
        </Inline>
      )}
    </Card>
  );
}
