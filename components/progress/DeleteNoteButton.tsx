import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteProgressNote } from '@/api/generated/progress-notes';
import { IconButton } from '@/components/ui/IconButton';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

export function DeleteNoteButton({ noteId }: { noteId: string }): ReactElement {
  const { t } = useTranslation();
  const runConfirmedAction = useConfirmedAction();
  const deleteNote = useDeleteProgressNote();

  function confirmDeletion(): void {
    void runConfirmedAction({
      title: t('students.notes.deleteTitle'),
      message: t('students.notes.deleteMessage'),
      confirmLabel: t('common.delete'),
      successMessage: t('students.notes.deleted'),
      runAction: () => deleteNote.mutateAsync({ id: noteId }),
    });
  }

  return (
    <IconButton
      icon="trash-can-outline"
      tone="secondary"
      label={t('students.notes.delete')}
      disabled={deleteNote.isPending || deleteNote.isSuccess}
      onPress={confirmDeletion}
    />
  );
}
