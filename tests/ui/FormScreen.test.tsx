import { useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { ApiError } from '@/api/errors';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/MoneyField';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { useAppForm } from '@/hooks/useAppForm';
import { createMoneySchema } from '@/utils/validation';

import { renderInStack } from './renderInStack';

const schema = z.object({ amountMinor: createMoneySchema() });
const saveCharge = jest.fn();

function ChargeScreen(): ReactElement {
  const navigation = useNavigation();
  const form = useAppForm({
    schema,
    defaultValues: { amountMinor: '' },
    onSubmit: async (values) => {
      await saveCharge(values);
      navigation.goBack();
    },
  });

  return (
    <FormScreen header={<Header title="Charge" />} form={form} submitLabel="Save">
      <MoneyField
        control={form.control}
        name="amountMinor"
        label="Amount"
        currency="UAH"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}

async function renderWithAmount(amount: string): Promise<void> {
  await renderInStack(ChargeScreen);
  await userEvent.paste(screen.getByLabelText('Amount'), amount);
}

async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(() => {
  saveCharge.mockReset();
  onlineManager.setOnline(true);
});

it('submits the schema output', async () => {
  await renderWithAmount('1 200,50');

  await pressButton('Save');

  expect(saveCharge).toHaveBeenCalledWith({ amountMinor: 120_050 });
});

it('displays a field error instead of submitting', async () => {
  await renderWithAmount('0');

  await pressButton('Save');

  expect(await screen.findByText('The amount must be more than zero')).toBeOnTheScreen();
  expect(saveCharge).not.toHaveBeenCalled();
});

it('maps a server field error to its field', async () => {
  saveCharge.mockRejectedValue(
    new ApiError('Invalid', { kind: 'response', fieldErrors: { amountMinor: 'Too large' } }),
  );
  await renderWithAmount('500');

  await pressButton('Save');

  expect(await screen.findByHintText('Too large')).toHaveDisplayValue('500');
});

it('displays a server field error that matches no field', async () => {
  saveCharge.mockRejectedValue(
    new ApiError('Invalid', { kind: 'response', fieldErrors: { groupId: 'Unknown group' } }),
  );
  await renderWithAmount('500');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Unknown group');
});

it('keeps the input after a failed submission', async () => {
  saveCharge.mockRejectedValue(new ApiError('Group full', { kind: 'response', status: 422 }));
  await renderWithAmount('500');

  await pressButton('Save');

  expect(await screen.findByText('Group full')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500');
});

it('ignores a second submission while the first is pending', async () => {
  saveCharge.mockReturnValue(new Promise(() => {}));
  await renderWithAmount('500');
  await pressButton('Save');

  await userEvent.type(screen.getByLabelText('Amount'), '0', { submitEditing: true });

  expect(saveCharge).toHaveBeenCalledTimes(1);
});

it('does not ask to discard when onSubmit navigates away', async () => {
  await renderWithAmount('500');

  await pressButton('Save');

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
  expect(screen.queryByText('Discard changes?')).toBeNull();
});

it('keeps the input when discarding is declined', async () => {
  await renderWithAmount('500');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500');
});

it('leaves the screen when discarding is confirmed', async () => {
  await renderWithAmount('500');
  await pressButton('Back');

  await pressButton('Discard');

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Amount')).toBeNull();
});

it('displays the offline banner on a form without a query', async () => {
  onlineManager.setOnline(false);

  await renderInStack(ChargeScreen);

  expect(screen.getByText('Offline. Connect to continue')).toBeOnTheScreen();
});

it('displays the update time of the ScreenLoader query while offline', async () => {
  const query = {
    data: {},
    error: null,
    fetchStatus: 'idle',
    dataUpdatedAt: Date.now(),
    refetch: jest.fn(),
  } as const;
  onlineManager.setOnline(false);

  await renderInStack(() => (
    <ScreenLoader header={null} query={query} skeleton={null}>
      {() => <ChargeScreen />}
    </ScreenLoader>
  ));

  expect(screen.getByText(/^Offline, last updated \d\d:\d\d$/)).toBeOnTheScreen();
});
