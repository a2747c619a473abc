import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { fireEvent, screen } from '@testing-library/react-native';

import { NativeDatePicker } from '@/adapters/NativeDatePicker';

import { renderInStack } from '../ui/renderInStack';

const onConfirm = jest.fn();

function PickerScreen() {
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

it('confirms the date on the wheel when Done is pressed', async () => {
  await renderInStack(PickerScreen);

  fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date(2027, 1, 3));
  fireEvent.press(screen.getByText('Done'));

  expect(onConfirm.mock.calls).toEqual([[new Date(2027, 1, 3)]]);
});

it('leaves vertical drags to the wheel', async () => {
  await renderInStack(PickerScreen);

  expect(screen.UNSAFE_getByType(BottomSheetModal).props.enableContentPanningGesture).toBe(false);
});
