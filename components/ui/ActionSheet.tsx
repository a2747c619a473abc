import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import type { LabeledAction } from '@/components/ui/types';
import type { IconName } from '@/constants/icons';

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
