import type { ReactElement } from 'react';

import { IconButton } from './IconButton';
import { Inline } from './Inline';
import { Stack } from './Stack';
import { Text } from './Text';
import type { LabeledAction } from './types';

interface StepAction extends LabeledAction {
  disabled?: boolean;
}

interface PeriodStepperProps {
  title: string;
  previousAction: StepAction;
  nextAction: StepAction;
}

export function PeriodStepper({
  title,
  previousAction,
  nextAction,
}: PeriodStepperProps): ReactElement {
  return (
    <Inline>
      <Stack fill>
        <Text role="heading" variant="section" aria-live="polite">
          {title}
        </Text>
      </Stack>
      <IconButton variant="filled" icon="chevron-left" {...previousAction} />
      <IconButton variant="filled" icon="chevron-right" {...nextAction} />
    </Inline>
  );
}
