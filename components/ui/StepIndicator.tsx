import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedBar } from '@/components/ui/SegmentedBar';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/utils/text';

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
