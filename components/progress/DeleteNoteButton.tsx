import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { useDeleteProgressNote } from '@/api/generated/progress-notes';
import { IconButton } from '@/components/ui/IconButton';
import { useConfirm } from '@/hooks/useConfirm';
import { showErrorToast, showSuccessToast } from '@/utils/toast';

export function DeleteNoteButton({ noteId }: { noteId: string }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const deleteNote = useDeleteProgressNote({
    mutation: {
      onSuccess: () => showSuccessToast(t('students.notes.deleted')),
      onError: (error) => showErrorToast(getErrorMessage(error)),
    },
  });

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('students.notes.deleteTitle'),
      message: t('students.notes.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteNote.mutate({ id: noteId });
  }

  return (
    <IconButton
      icon="trash-can-outline"
      tone="secondary"
      label={t('students.notes.delete')}
      disabled={deleteNote.isPending || deleteNote.isSuccess}
      onPress={() => void confirmAndDelete()}
    />
  );
}
