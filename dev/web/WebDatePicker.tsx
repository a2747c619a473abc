import moment from 'moment';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '@/adapters/types/datePicker';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

const INPUT_FORMATS = { date: moment.HTML5_FMT.DATE, time: moment.HTML5_FMT.TIME };
const INPUT_STYLE = { fontSize: 20, padding: 12 };

export function WebDatePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const inputFormat = INPUT_FORMATS[mode];
  const [inputText, setInputText] = useState(moment(value).format(inputFormat));

  return (
    <Sheet
      visible
      title={title}
      onDismiss={onDismiss}
      footer={
        <Button
          variant="form"
          label={t('common.done')}
          disabled={!inputText}
          onPress={() => onConfirm(moment(inputText, inputFormat).toDate())}
        />
      }
    >
      <input
        type={mode}
        data-testid="date-picker"
        aria-label={title}
        value={inputText}
        min={minimumDate && moment(minimumDate).format(inputFormat)}
        max={maximumDate && moment(maximumDate).format(inputFormat)}
        onChange={(event) => setInputText(event.target.value)}
        style={INPUT_STYLE}
      />
    </Sheet>
  );
}
