import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StepIndicator } from '@/components/ui/StepIndicator';

import { IMPORT_STEPS, type ImportStep } from './useImportWizard';

export function ImportStepIndicator({ step }: { step: ImportStep }): ReactElement {
  const { t } = useTranslation();
  return (
    <StepIndicator
      currentStep={IMPORT_STEPS.indexOf(step) + 1}
      stepCount={IMPORT_STEPS.length}
      title={t(`spreadsheets.import.steps.${step}`)}
    />
  );
}
