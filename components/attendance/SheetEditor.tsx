import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceSheet } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { createSheetDraftStore } from '@/context/sheetDraft';
import { useAttendanceSheet } from '@/hooks/useAttendanceSheet';

import { PendingMarksBanner } from './PendingMarksBanner';
import { SheetHeader } from './SheetHeader';
import { SheetRow } from './SheetRow';
import { SheetSaveButton } from './SheetSaveButton';
import { SheetSummary } from './SheetSummary';

export function SheetEditor({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAttendanceSheet(sessionId);
  const [draftStore] = useState(createSheetDraftStore);

  function renderSheet(sheet: AttendanceSheet): ReactElement {
    const { session, items } = sheet;
    const { clubId, groupId, status } = session;
    const hasStudents = items.length > 0;

    return (
      <ListScreen
        header={<SheetHeader session={session} />}
        footer={
          hasStudents &&
          status !== 'cancelled' && <SheetSaveButton sheet={sheet} draftStore={draftStore} />
        }
        query={query}
        skeleton={null}
        listHeader={
          <>
            <PendingMarksBanner sessionId={sessionId} />
            {hasStudents && <SheetSummary sheet={sheet} draftStore={draftStore} />}
          </>
        }
        emptyState={
          <EmptyState
            icon="account-group-outline"
            title={t('attendance.sheet.emptyTitle')}
            message={t('attendance.sheet.emptyMessage')}
            action={{
              label: t('students.roster.addStudent'),
              onPress: () => navigation.navigate('AddStudent', { clubId, groupId }),
            }}
          />
        }
        getItems={() => items}
        keyExtractor={(student) => student.membershipId}
        renderItem={(student) => (
          <SheetRow student={student} session={session} draftStore={draftStore} />
        )}
      />
    );
  }

  return (
    <ScreenLoader header={<SheetHeader />} query={query} skeleton={<RowsSkeleton />}>
      {renderSheet}
    </ScreenLoader>
  );
}
