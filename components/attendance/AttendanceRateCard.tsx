import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceTotals } from '@/api/generated/api.schemas';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { MARK_APPEARANCES, MARKS } from './markAppearance';

export function AttendanceRateCard({ totals }: { totals: AttendanceTotals }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card variant="dark">
      <Inline gap="lg">
        <ProgressRing
          isOnDark
          size={76}
          label={t('attendance.history.rate')}
          progress={totals.rate ?? 0}
          valueText={totals.rate === null ? '–' : undefined}
        />
        <Stack fill gap="xxs">
          {MARKS.map((mark) => (
            <Inline key={mark} accessible>
              <Icon name={MARK_APPEARANCES[mark].icon} size={16} tone="onDarkSecondary" />
              <Stack fill>
                <Text variant="caption" tone="onDarkSecondary">
                  {t(`attendance.marks.${mark}`)}
                </Text>
              </Stack>
              <Text variant="button" tone="onDark">
                {totals[`${mark}Count`]}
              </Text>
            </Inline>
          ))}
        </Stack>
      </Inline>
      {totals.excusedCount > 0 && (
        <Text variant="caption" tone="onDarkSecondary">
          {t('attendance.history.rateHint')}
        </Text>
      )}
    </Card>
  );
}
