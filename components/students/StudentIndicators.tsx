import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

import {
  getJoinCaption,
  getPaymentCaption,
  type IndicatorStudent,
  listStudentBadges,
} from './studentIndicatorTexts';

interface StudentIndicatorsProps {
  student: IndicatorStudent;
  currency: string;
  showCaption?: boolean;
}

/** The badges that need a coach's attention, or one neutral fact when there are none. */
export function StudentIndicators({
  student,
  currency,
  showCaption = true,
}: StudentIndicatorsProps): ReactElement | null {
  const { t } = useTranslation();
  const context = { ...useFormatters(), t };
  const badges = listStudentBadges(student, currency, context);

  if (badges.length > 0) {
    return (
      <Inline wrap gap="xs">
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Inline>
    );
  }

  const caption = getPaymentCaption(student, context) ?? getJoinCaption(student, context);
  if (!caption || !showCaption) return null;
  return (
    <Text variant="caption" tone="secondary">
      {caption}
    </Text>
  );
}
