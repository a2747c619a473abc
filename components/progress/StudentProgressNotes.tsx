import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProgressNote, StudentSummary } from '@/api/generated/api.schemas';
import { getListProgressNotesQueryKey, listProgressNotes } from '@/api/generated/progress-notes';
import { Button } from '@/components/ui/Button';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { usePagedQuery } from '@/hooks/usePagedQuery';

import { DeleteNoteButton } from './DeleteNoteButton';
import { ProgressNoteCard } from './ProgressNoteCard';

export function StudentProgressNotes({ student }: { student: StudentSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { membershipId, participantName } = student;
  const { query, loadNextPage } = usePagedQuery({
    queryKey: getListProgressNotesQueryKey(membershipId),
    fetchPage: (cursor, signal) => listProgressNotes(membershipId, { cursor }, undefined, signal),
  });

  function openEditor(note?: Pick<ProgressNote, 'id' | 'text'>): void {
    navigation.navigate('ProgressNoteEditor', { membershipId, participantName, note });
  }

  function renderNote(note: ProgressNote): ReactElement {
    return (
      <ProgressNoteCard
        key={note.id}
        note={note}
        actions={
          <Inline gap="none">
            <IconButton
              icon="pencil-outline"
              tone="secondary"
              label={t('students.notes.editTitle')}
              onPress={() => openEditor(note)}
            />
            <DeleteNoteButton noteId={note.id} />
          </Inline>
        }
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('students.notes.title')}
        action={{ label: t('students.notes.add'), onPress: () => openEditor() }}
      />
      <QueryContent query={query} skeleton={<CardsSkeleton count={1} />}>
        {({ items }) =>
          items.length > 0 ? (
            items.map(renderNote)
          ) : (
            <EmptyState
              compact
              icon="trending-up"
              title={t('students.notes.emptyTitle')}
              message={t('students.notes.coachEmptyMessage')}
            />
          )
        }
      </QueryContent>
      {query.hasNextPage && (
        <Button
          compact
          variant="secondary"
          label={t('common.showMore')}
          busy={query.isFetchingNextPage}
          onPress={loadNextPage}
        />
      )}
    </>
  );
}
