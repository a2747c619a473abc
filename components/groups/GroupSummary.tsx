import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/api.schemas';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useGroupFormatters } from '@/hooks/useGroupFormatters';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { SlotBadges } from './SlotBadges';

const LONG_NAME_LENGTH = 24;

/** The name, ages, price and weekly schedule of a group, as the top of a card. */
export function GroupSummary({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { formatAgeRange, formatDuration } = useFormatters();
  const { formatPriceUnit } = useGroupFormatters();
  const durations = [...new Set(group.slots.map((slot) => formatDuration(slot.durationMin)))];
  const hasMixedDurations = durations.length > 1;
  const isFree = group.priceMinor === 0;
  // Beside the price, a long name would break inside words.
  const hasLongName = group.name.length > LONG_NAME_LENGTH;
  const heading = (
    <Text role="heading" variant="section">
      {group.name}
    </Text>
  );

  return (
    <>
      {hasLongName && heading}
      <Inline gap="md" align="flex-start">
        <Stack fill gap="none">
          {!hasLongName && heading}
          <Text variant="caption" tone="secondary">
            {joinDetails(
              formatAgeRange(group.ageMin, group.ageMax),
              !hasMixedDurations && durations[0],
            )}
          </Text>
        </Stack>
        <Stack gap="none" align="flex-end">
          <Text variant="section" tone="primary">
            {isFree ? t('clubs.groups.free') : formatMoney(group.priceMinor, group.currency)}
          </Text>
          {!isFree && (
            <Text variant="caption" tone="secondary">
              {formatPriceUnit(group)}
            </Text>
          )}
        </Stack>
      </Inline>
      {group.slots.length > 0 && <SlotBadges slots={group.slots} showEndTime={hasMixedDurations} />}
    </>
  );
}
