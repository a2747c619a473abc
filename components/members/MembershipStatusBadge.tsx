import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Membership, MembershipStatus } from '@/api/generated/api.schemas';
import { Badge, type BadgeTone } from '@/components/ui/Badge';
import { useFormatters } from '@/hooks/useFormatters';
import { getToday } from '@/utils/dates';

const STATUS_TONES: Record<MembershipStatus, BadgeTone> = {
  active: 'success',
  paused: 'warning',
  left: 'neutral',
};

export function MembershipStatusBadge({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();
  const { status, periodStartDate, timeZone } = membership;
  const textGroup = periodStartDate > getToday(timeZone) ? 'upcomingStatus' : 'status';

  return (
    <Badge
      tone={STATUS_TONES[status]}
      label={t(`members.${textGroup}.${status}`, { date: formatDayMonth(periodStartDate) })}
    />
  );
}
