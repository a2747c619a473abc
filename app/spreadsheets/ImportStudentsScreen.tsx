import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ColumnsStep } from '@/components/spreadsheets/ColumnsStep';
import { FileStep } from '@/components/spreadsheets/FileStep';
import { ImportResult } from '@/components/spreadsheets/ImportResult';
import { PreviewStep } from '@/components/spreadsheets/PreviewStep';
import { useImportWizard } from '@/components/spreadsheets/useImportWizard';

import type { ScreenProps } from '../navigation/types';

export function ImportStudentsScreen({ route }: ScreenProps<'ImportStudents'>): ReactElement {
  const { clubId } = route.params;
  const wizard = useImportWizard(clubId);
  const { step, setStep } = wizard;
  const summary = wizard.importMutation.data;

  // The header's button, Android's back button and the iOS swipe all return to the previous step.
  usePreventRemove(step !== 'file' && !summary, () =>
    setStep(step === 'preview' ? 'columns' : 'file'),
  );

  if (summary) return <ImportResult wizard={wizard} summary={summary} />;
  if (step === 'file') return <FileStep onPickFile={wizard.pickFile} />;
  return step === 'columns' ? <ColumnsStep wizard={wizard} /> : <PreviewStep wizard={wizard} />;
}
