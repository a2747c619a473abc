import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalFile } from '@/adapters/types/files';
import { FILE_TRANSFER_TIMEOUT_MS } from '@/api/axiosInstance';
import type { ApiError } from '@/api/errors';
import type { ImportOptions, ImportPreview, ImportSummary } from '@/api/generated/api.schemas';
import { importStudents, previewImport } from '@/api/generated/imports';
import { showFailureToast } from '@/api/mutationToasts';
import { useAdapters } from '@/context/adapters';
import { showErrorToast } from '@/utils/toast';

import { PICKER_MIME_TYPES } from './mimeTypes';

const MAX_FILE_BYTES = 5 * 1024 * 1024;
const REQUEST_OPTIONS = { timeout: FILE_TRANSFER_TIMEOUT_MS };

export const IMPORT_STEPS = ['file', 'columns', 'preview'] as const;
export type ImportStep = (typeof IMPORT_STEPS)[number];

export interface ImportWizard {
  clubId: string;
  step: ImportStep;
  setStep: (step: ImportStep) => void;
  fileName: string | undefined;
  pickFile: () => void;
  options: ImportOptions;
  updateOptions: (changes: ImportOptions) => void;
  /** The sheet that follows the selected one in the workbook. */
  nextSheetName: string | undefined;
  openNextSheet: () => void;
  previewQuery: UseQueryResult<ImportPreview, ApiError>;
  importMutation: UseMutationResult<ImportSummary, Error, { skipsFaultyRows: boolean }>;
}

export function useImportWizard(clubId: string): ImportWizard {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const [step, setStep] = useState<ImportStep>('file');
  const [file, setFile] = useState<LocalFile>();
  const [options, setOptions] = useState<ImportOptions>({});

  function updateOptions(changes: ImportOptions): void {
    setOptions((currentOptions) => ({ ...currentOptions, ...changes }));
  }

  function createFilePart(): Promise<Blob> {
    if (!file) throw new Error(`file is undefined at step=${step}`);
    return files.createFormDataPart(file);
  }

  async function openPicker(): Promise<void> {
    const { assets } = await getDocumentAsync({ type: PICKER_MIME_TYPES, base64: false });
    const [asset] = assets ?? [];
    if (!asset) return;
    const { uri, name, size = 0, mimeType = 'application/octet-stream' } = asset;
    if (size > MAX_FILE_BYTES) {
      showErrorToast(t('spreadsheets.file.tooLarge'));
      return;
    }
    setFile({ uri, name, mimeType });
    // A corrected file keeps the chosen groups. Its layout may differ, so that is recognized again.
    setOptions(({ groupAssignments }) => ({ groupAssignments }));
    setStep('columns');
  }

  function pickFile(): void {
    openPicker().catch(showFailureToast);
  }

  const importMutation = useMutation({
    mutationFn: async ({ skipsFaultyRows }: { skipsFaultyRows: boolean }) =>
      importStudents(
        clubId,
        { file: await createFilePart(), options: { ...options, skipsFaultyRows } },
        REQUEST_OPTIONS,
      ),
  });

  // As a query, the preview is refetched after any write, such as the creation of a group.
  const previewQuery = useQuery<ImportPreview, ApiError>({
    queryKey: ['importPreview', clubId, file?.uri, options],
    queryFn: async ({ signal }) =>
      previewImport(clubId, { file: await createFilePart(), options }, REQUEST_OPTIONS, signal),
    enabled: step !== 'file' && !importMutation.isPending && !importMutation.isSuccess,
    placeholderData: (preview, query) =>
      query?.queryKey.includes(file?.uri) ? preview : undefined,
    gcTime: 0,
    meta: { skipsPersistence: true },
  });

  const layout = previewQuery.data?.layout;
  const nextSheetIndex = (layout?.sheetIndex ?? 0) + 1;

  function openNextSheet(): void {
    const { dateOrder, passValidDays, passBillingMode } = options;
    setOptions({ sheetIndex: nextSheetIndex, dateOrder, passValidDays, passBillingMode });
    setStep('columns');
    importMutation.reset();
  }

  return {
    clubId,
    step,
    setStep,
    fileName: file?.name,
    pickFile,
    options,
    updateOptions,
    nextSheetName: layout?.sheetNames[nextSheetIndex],
    openNextSheet,
    previewQuery,
    importMutation,
  };
}
