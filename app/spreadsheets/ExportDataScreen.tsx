import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportAttendance, exportPayments, exportRoster } from '@/api/generated/exports';
import { ExportCard } from '@/components/spreadsheets/ExportCard';
import { Header } from '@/components/ui/Header';
import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { Screen } from '@/components/ui/Screen';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { addMonths, getMonthStart } from '@/utils/dates';

import type { ScreenProps } from '../navigation/types';

export function ExportDataScreen({ route }: ScreenProps<'ExportData'>): ReactElement {
  const { clubId } = route.params;
  const { t } = useTranslation();
  const { formatMonthYear } = useFormatters();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const month = monthStart.slice(0, 7);

  return (
    <Screen
      header={
        <Header
          title={t('spreadsheets.export.title')}
          subtitle={t('spreadsheets.export.subtitle')}
          watermarkText={t('spreadsheets.export.watermark')}
        />
      }
    >
      <ExportCard
        subject="roster"
        icon="account-group-outline"
        period={today}
        requestFile={(options) => exportRoster(clubId, options)}
      />
      <PeriodStepper
        title={formatMonthYear(monthStart)}
        previousAction={{
          label: t('spreadsheets.export.previousMonth'),
          onPress: () => setMonthStart(addMonths(monthStart, -1)),
        }}
        nextAction={{
          label: t('spreadsheets.export.nextMonth'),
          disabled: monthStart >= getMonthStart(today),
          onPress: () => setMonthStart(addMonths(monthStart, 1)),
        }}
      />
      <ExportCard
        subject="attendance"
        icon="calendar-check-outline"
        period={month}
        requestFile={(options) => exportAttendance(clubId, { month }, options)}
      />
      <ExportCard
        subject="payments"
        icon="cash-multiple"
        period={month}
        requestFile={(options) => exportPayments(clubId, { month }, options)}
      />
    </Screen>
  );
}
