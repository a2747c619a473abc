import type { ReactElement } from 'react';

import type { ScheduleSlot } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';
import { Inline } from '@/components/ui/Inline';
import { useFormatters } from '@/hooks/useFormatters';
import { addMinutes } from '@/utils/dates';

interface SlotBadgesProps {
  slots: ScheduleSlot[];
  showEndTime: boolean;
}

export function SlotBadges({ slots, showEndTime }: SlotBadgesProps): ReactElement {
  const { formatWeekdayShort } = useFormatters();

  return (
    <Inline wrap gap="xs">
      {slots.map(({ id, weekday, startTime, durationMin }) => {
        const timeText = showEndTime
          ? `${startTime}–${addMinutes(startTime, durationMin)}`
          : startTime;
        return <Badge key={id} label={`${formatWeekdayShort(weekday)} ${timeText}`} />;
      })}
    </Inline>
  );
}
