import type { ReactElement } from 'react';

import { Icon } from './Icon';

const ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

interface SelectionIndicatorProps {
  type: keyof typeof ICONS;
  checked: boolean;
}

export function SelectionIndicator({ type, checked }: SelectionIndicatorProps): ReactElement {
  return checked ? (
    <Icon name={ICONS[type].checked} tone="primary" />
  ) : (
    <Icon name={ICONS[type].unchecked} tone="secondary" />
  );
}
