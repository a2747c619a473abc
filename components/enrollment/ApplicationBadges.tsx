import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Application, ApplicationStatus } from '@/api/generated/api.schemas';
import { Badge, type BadgeTone } from '@/components/ui/Badge';
import { useFormatters } from '@/hooks/useFormatters';

const STATUS_TONES: Record<ApplicationStatus, BadgeTone> = {
  pending: 'primary',
  accepted: 'success',
  rejected: 'error',
  withdrawn: 'neutral',
};

/** The children of a wrapping `Inline`. */
export function ApplicationBadges({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const { formatAgeRange } = useFormatters();
  const { status, waitlistPosition, isAgeOutOfRange, ageMin, ageMax } = application;

  return (
    <>
      <Badge tone={STATUS_TONES[status]} label={t(`enrollment.status.${status}`)} />
      {waitlistPosition !== null && (
        <Badge
          icon="timer-sand"
          label={t('enrollment.waitlistPosition', { position: waitlistPosition })}
        />
      )}
      {isAgeOutOfRange && status === 'pending' && (
        <Badge
          tone="warning"
          icon="alert"
          label={t('enrollment.ageOutOfRange', { range: formatAgeRange(ageMin, ageMax) })}
        />
      )}
    </>
  );
}
