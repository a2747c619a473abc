import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListLessonStudents } from '@/api/generated/lessons';
import { filterByName } from '@/components/students/rosterFilter';
import { StudentSearchEmptyState } from '@/components/students/StudentSearchEmptyState';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { Row } from '@/components/ui/Row';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SearchInput } from '@/components/ui/SearchInput';

import type { ScreenProps } from '../navigation/types';

export function SelectLessonStudentScreen({
  route,
  navigation,
}: ScreenProps<'SelectLessonStudent'>): ReactElement {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const [searchText, setSearchText] = useState('');
  const query = useListLessonStudents(clubId, { scope: 'all' });

  return (
    <ListScreen
      header={
        <Header
          title={t('lessons.students.selectTitle')}
          subtitle={t('lessons.package.new')}
          watermarkText={t('lessons.watermark')}
        />
      }
      query={query}
      skeleton={<RowsSkeleton showAvatar />}
      listHeader={
        <>
          <SearchInput
            label={t('lessons.students.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <Row
            icon="account-plus-outline"
            title={t('lessons.students.add')}
            onPress={() => navigation.navigate('AddStudent', { clubId, groupId: null })}
          />
        </>
      }
      emptyState={
        searchText ? (
          <StudentSearchEmptyState onClear={() => setSearchText('')} />
        ) : (
          <EmptyState icon="account-group-outline" title={t('students.roster.emptyTitle')} />
        )
      }
      getItems={({ items }) => filterByName(items, searchText)}
      keyExtractor={(student) => student.membershipId}
      renderItem={({ membershipId, participantName, groupName }) => (
        <Row
          title={participantName}
          subtitle={groupName ?? t('lessons.title')}
          leading={<Avatar name={participantName} />}
          onPress={() => navigation.replace('CreatePackage', { membershipId })}
        />
      )}
    />
  );
}
