import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectableCard } from './SelectableCard';
import { Sheet, type SheetProps } from './Sheet';
import { Stack } from './Stack';
import { Text } from './Text';
import type { OptionValue, SelectOption } from './types';

interface OptionSheetProps<TValue extends OptionValue> extends Omit<SheetProps, 'children'> {
  options: readonly SelectOption<TValue>[];
  value: TValue | null | undefined;
  onChange: (value: TValue) => void;
}

/** A single choice. Calls `onDismiss` and then `onChange`. */
export function OptionSheet<TValue extends OptionValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<TValue>): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet {...sheetProps}>
      {options.length === 0 && <Text tone="secondary">{t('common.noOptions')}</Text>}
      <Stack role="radiogroup" gap="sm">
        {options.map(({ value: optionValue, ...option }) => (
          <SelectableCard
            key={optionValue}
            {...option}
            compact
            role="radio"
            selected={optionValue === value}
            onPress={() => {
              sheetProps.onDismiss();
              onChange(optionValue);
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
