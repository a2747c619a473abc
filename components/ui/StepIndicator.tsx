import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/utils/text';

import { SegmentedBar } from './SegmentedBar';
import { Stack } from './Stack';
import { Text } from './Text';

interface StepIndicatorProps {
  /** Starts at 1. */
  currentStep: number;
  stepCount: number;
  title?: string;
}

export function StepIndicator({ currentStep, stepCount, title }: StepIndicatorProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Stack gap="sm">
      <SegmentedBar filledCount={currentStep} totalCount={stepCount} />
      <Text aria-live="polite" variant="captionBold" tone="secondary">
        {joinDetails(t('common.step', { current: currentStep, total: stepCount }), title)}
      </Text>
    </Stack>
  );
}
