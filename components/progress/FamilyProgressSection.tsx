import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getListFamilyProgressNotesQueryKey,
  listFamilyProgressNotes,
} from '@/api/generated/progress-notes';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListContent } from '@/components/ui/ListContent';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { joinDetails } from '@/utils/text';

import { ProgressNoteCard } from './ProgressNoteCard';

interface FamilyProgressSectionProps {
  /** Without it the section covers all of the user's participants. */
  participantId?: string;
  topContent: ReactNode;
}

export function FamilyProgressSection({
  participantId,
  topContent,
}: FamilyProgressSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query } = usePagedQuery({
    queryKey: getListFamilyProgressNotesQueryKey({ participantId }),
    fetchPage: (cursor, signal) =>
      listFamilyProgressNotes({ participantId, cursor }, undefined, signal),
  });

  return (
    <ListContent
      query={query}
      gap="md"
      skeleton={<CardsSkeleton />}
      listHeader={topContent}
      emptyState={
        <EmptyState
          icon="trending-up"
          title={t('students.notes.emptyTitle')}
          message={t('students.notes.familyEmptyMessage')}
          secondaryAction={{
            label: t('students.notes.openSchedule'),
            onPress: () =>
              navigation.navigate('Home', { screen: 'MyClasses', params: { section: 'schedule' } }),
          }}
        />
      }
      getItems={(page) => page.items}
      keyExtractor={(note) => note.id}
      renderItem={(note) => (
        <ProgressNoteCard
          note={note}
          subject={joinDetails(!participantId && note.participantName, note.clubName)}
        />
      )}
    />
  );
}
