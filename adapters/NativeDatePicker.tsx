import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

import type { DatePickerProps } from './types/datePicker';

const MONDAY_INDEX = 1;

/**
 * Opens Android's system dialog once. The library's component opens it again whenever a callback
 * changes, which resets the selection.
 */
function AndroidDatePicker({
  title: _title,
  mode,
  onConfirm,
  ...pickerProps
}: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerProps,
      mode,
      is24Hour: true,
      firstDayOfWeek: MONDAY_INDEX,
      onValueChange: (_event, value) => onConfirm(value),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** iOS draws the picker inline, so it needs a sheet and a confirm button around it. */
function IosDatePicker({
  title,
  value,
  onConfirm,
  onDismiss,
  ...pickerProps
}: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Sheet
      visible
      draggable={false}
      title={title}
      onDismiss={onDismiss}
      footer={
        <Button variant="form" label={t('common.done')} onPress={() => onConfirm(selectedValue)} />
      }
    >
      <DateTimePicker
        {...pickerProps}
        testID="date-picker"
        display="spinner"
        // en-GB has the 24-hour clock and the day-first order that the app uses.
        locale={i18n.language === 'uk' ? 'uk-UA' : 'en-GB'}
        value={selectedValue}
        onValueChange={(_event, newValue) => setSelectedValue(newValue)}
        style={styles.spinner}
      />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
