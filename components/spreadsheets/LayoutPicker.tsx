import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { PickerInput } from '@/components/ui/PickerInput';
import type { SelectOption } from '@/components/ui/types';

interface LayoutPickerProps {
  label: string;
  hint?: string;
  options: SelectOption<number>[];
  value: number;
  onChange: (value: number) => void;
}

/** Chooses the sheet or the header row. */
export function LayoutPicker({ label, hint, ...choice }: LayoutPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <PickerInput
        label={label}
        hint={hint}
        valueText={choice.options.find(({ value }) => value === choice.value)?.label}
        placeholder={t('common.select')}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...choice}
        title={label}
        visible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
