import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListInvitableStudents } from '@/api/generated/invitations';
import { InvitableStudentRow } from '@/components/invitations/InvitableStudentRow';
import { filterByName } from '@/components/students/rosterFilter';
import { StudentSearchEmptyState } from '@/components/students/StudentSearchEmptyState';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SearchInput } from '@/components/ui/SearchInput';
import { Text } from '@/components/ui/Text';

import type { ScreenProps } from '../navigation/types';

export function InviteFamiliesScreen({
  route,
  navigation,
}: ScreenProps<'InviteFamilies'>): ReactElement {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const query = useListInvitableStudents(clubId);
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const students = query.data?.items ?? [];
  const hasStudents = students.length > 0;
  const progressText = t('invitations.families.progress', {
    invitedCount: students.filter(({ isInvited }) => isInvited).length,
    studentCount: students.length,
  });

  return (
    <ListScreen
      header={
        <Header
          title={t('invitations.families.title')}
          subtitle={hasStudents ? progressText : query.data?.clubName}
          watermarkText={t('invitations.watermark')}
        />
      }
      query={query}
      skeleton={<RowsSkeleton />}
      emptyState={
        hasStudents ? (
          <StudentSearchEmptyState onClear={() => setSearchText('')} />
        ) : (
          <EmptyState
            icon="account-check-outline"
            title={t('invitations.families.emptyTitle')}
            message={t('invitations.families.emptyMessage')}
            action={{
              label: t('students.roster.addStudent'),
              onPress: () => navigation.navigate('AddStudent', { clubId }),
            }}
          />
        )
      }
      listHeader={
        hasStudents && (
          <>
            <Text variant="caption" tone="secondary">
              {t('invitations.families.hint')}
            </Text>
            <SearchInput
              label={t('students.roster.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </>
        )
      }
      getItems={({ items }) => filterByName(items, deferredSearchText)}
      keyExtractor={({ membershipId }) => membershipId}
      renderItem={(student) => (
        <InvitableStudentRow student={student} clubName={query.data?.clubName} />
      )}
    />
  );
}
