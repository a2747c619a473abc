import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCreateProgressNote, useUpdateProgressNote } from '@/api/generated/progress-notes';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Header } from '@/components/ui/Header';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { useAppForm } from '@/hooks/useAppForm';
import { showSuccessToast } from '@/utils/toast';
import { createRequiredTextSchema } from '@/utils/validation';

import type { ScreenProps } from '../navigation/types';

const schema = z.object({ text: createRequiredTextSchema(MAX_NOTE_LENGTH) });

export function ProgressNoteEditorScreen({
  route,
  navigation,
}: ScreenProps<'ProgressNoteEditor'>): ReactElement {
  const { t } = useTranslation();
  const { membershipId, participantName, note } = route.params;
  const createNote = useCreateProgressNote();
  const updateNote = useUpdateProgressNote();

  const form = useAppForm({
    schema,
    defaultValues: { text: note?.text ?? '' },
    async onSubmit({ text }) {
      if (note) await updateNote.mutateAsync({ id: note.id, data: { text } });
      else await createNote.mutateAsync({ data: { membershipId, text } });
      showSuccessToast(t('students.notes.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      header={
        <Header
          title={t(note ? 'students.notes.editTitle' : 'students.notes.newTitle')}
          subtitle={participantName}
          watermarkText={t('students.notes.watermark')}
        />
      }
      form={form}
      submitLabel={t('students.notes.save')}
    >
      <TextField
        multiline
        autoFocus
        control={form.control}
        name="text"
        label={t('students.notes.text')}
        placeholder={t('students.notes.textPlaceholder')}
        hint={t('students.notes.textHint')}
      />
    </FormScreen>
  );
}
