import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Roster, RosterStudent } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SearchInput } from '@/components/ui/SearchInput';
import { Skeleton } from '@/components/ui/Skeleton';
import { CONTROL_HEIGHT, RADIUS } from '@/constants/theme';
import { type QueryResult, useQueryState } from '@/hooks/useQueryState';

import { filterByGroup, filterByName, type GroupFilter } from './rosterFilter';
import { RosterGroupChips } from './RosterGroupChips';
import { RosterHeader } from './RosterHeader';
import { RosterRow } from './RosterRow';
import { StudentSearchEmptyState } from './StudentSearchEmptyState';

interface RosterListProps {
  query: QueryResult<Roster>;
  clubId: string;
  /** Set when `query` holds one group, which leaves nothing to filter by. */
  groupId?: string;
}

export function RosterList({ query, clubId, groupId }: RosterListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useQueryState(query);
  const [searchText, setSearchText] = useState('');
  const [chipFilter, setChipFilter] = useState<GroupFilter>();
  const deferredSearchText = useDeferredValue(searchText);
  const roster = state.status === 'success' ? state.data : undefined;
  const groupFilter = groupId ?? chipFilter;

  function getGroupName(student: RosterStudent): string | undefined {
    if (groupFilter !== undefined) return undefined;
    if (student.groupId === null) return t('common.individualLessons');
    return roster?.groups.find(({ id }) => id === student.groupId)?.name;
  }

  const emptyState = deferredSearchText ? (
    <StudentSearchEmptyState onClear={() => setSearchText('')} />
  ) : (
    <EmptyState
      icon="account-group-outline"
      title={t('students.roster.emptyTitle')}
      message={t('students.roster.emptyMessage')}
      action={{
        label: t('students.roster.addStudent'),
        onPress: () => navigation.navigate('AddStudent', { clubId, groupId: groupFilter }),
      }}
      secondaryAction={{
        label: t('students.roster.importStudents'),
        onPress: () => navigation.navigate('ImportStudents', { clubId }),
      }}
    />
  );

  return (
    <ListScreen
      header={<RosterHeader clubId={clubId} groupId={groupFilter} roster={roster} />}
      query={query}
      skeleton={
        <RowsSkeleton count={8}>
          <Skeleton height={CONTROL_HEIGHT} radius={RADIUS.control} />
        </RowsSkeleton>
      }
      emptyState={emptyState}
      listHeader={
        roster &&
        roster.items.length > 0 && (
          <>
            <SearchInput
              label={t('students.roster.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            {!groupId && (
              <RosterGroupChips roster={roster} value={chipFilter} onChange={setChipFilter} />
            )}
          </>
        )
      }
      getItems={({ items }) => filterByName(filterByGroup(items, groupFilter), deferredSearchText)}
      keyExtractor={(student) => student.membershipId}
      renderItem={(student) =>
        roster ? (
          <RosterRow
            student={student}
            currency={roster.currency}
            groupName={getGroupName(student)}
          />
        ) : null
      }
    />
  );
}
