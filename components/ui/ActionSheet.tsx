import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';

import { Row } from './Row';
import { Sheet, type SheetProps } from './Sheet';
import { Stack } from './Stack';
import type { LabeledAction } from './types';

export interface SheetAction extends LabeledAction {
  icon: IconName;
  description?: string;
  destructive?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  actions: readonly SheetAction[];
}

/** Calls `onDismiss` and then the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Stack gap="sm">
        {actions.map((action) => (
          <Row
            key={action.label}
            icon={action.icon}
            title={action.label}
            subtitle={action.description}
            titleTone={action.destructive ? 'error' : undefined}
            disabled={action.disabled}
            showChevron={false}
            onPress={() => {
              sheetProps.onDismiss();
              action.onPress();
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
