import { useNavigation } from '@react-navigation/native';
import { impactAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { AttendanceSheet } from '@/api/generated/api.schemas';
import { Banner } from '@/components/ui/Banner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getSelectedMark, markRemainingPresent, type SheetDraftStore } from '@/context/sheetDraft';

import { isMarkAllowed } from './allowedMarks';

interface SheetSummaryProps {
  sheet: AttendanceSheet;
  draftStore: SheetDraftStore;
}

/** The live count with Mark all present, or the reason why nobody can be marked present. */
export function SheetSummary({ sheet, draftStore }: SheetSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useStore(draftStore);
  const { session, items } = sheet;

  if (session.status === 'cancelled') {
    return (
      <Banner
        tone="warning"
        message={t('attendance.sheet.cancelledClass')}
        action={{
          label: t('attendance.sheet.openClass'),
          onPress: () => navigation.navigate('Session', { sessionId: session.id }),
        }}
      />
    );
  }
  if (!isMarkAllowed(session, 'present')) {
    return <Banner icon="calendar-clock" message={t('attendance.sheet.futureClass')} />;
  }

  const selectedMarks = items.map((student) => getSelectedMark(student, draft));
  const presentCount = selectedMarks.filter((mark) => mark === 'present').length;
  const markAllAction = {
    label: t('attendance.sheet.markAllPresent'),
    onPress(): void {
      void impactAsync();
      markRemainingPresent(draftStore, items);
    },
  };

  return (
    <SectionHeader
      title={t('attendance.sheet.presentCount', { presentCount, studentCount: items.length })}
      action={selectedMarks.includes(undefined) ? markAllAction : undefined}
    />
  );
}
