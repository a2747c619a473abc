import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { NativeDatePicker } from '@/adapters/NativeDatePicker';

const openDialog = DateTimePickerAndroid.open as jest.Mock;

function createPicker(onConfirm = jest.fn()) {
  return (
    <NativeDatePicker
      mode="date"
      title="Date"
      value={new Date(2027, 0, 8)}
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />
  );
}

it('does not open the dialog again on a re-render', () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(openDialog).toHaveBeenCalledTimes(1);
});

it('confirms the date that the dialog returns', () => {
  const onConfirm = jest.fn();
  render(createPicker(onConfirm));

  openDialog.mock.lastCall[0].onValueChange({}, new Date(2027, 1, 3));

  expect(onConfirm).toHaveBeenCalledWith(new Date(2027, 1, 3));
});

it('closes the dialog on unmount', () => {
  render(createPicker());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
