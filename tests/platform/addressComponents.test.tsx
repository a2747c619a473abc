import { QueryClientProvider } from '@tanstack/react-query';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { useState } from 'react';
import { Platform } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { NativeMapMarker } from '@/adapters/NativeMapMarker';
import { NativeMapView } from '@/adapters/NativeMapView';
import { createQueryClient } from '@/api/queryClient';
import { MapSnippet } from '@/components/map/MapSnippet';
import { AddressPicker } from '@/components/places/AddressPicker';
import { lightTheme } from '@/constants/theme';
import { AdaptersContext } from '@/context/adapters';
import { createHandler } from '@/dev/mockApi/handlers';

import { mockApi } from '../support/mockApi';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

configure({ asyncUtilTimeout: 15_000 });

const SAVED_ADDRESS = { address: 'Нова, 1', lat: 49, lng: 24 };
const handleChange = jest.fn();

function renderWithMap(element) {
  render(
    <AdaptersContext value={{ MapView: NativeMapView, MapMarker: NativeMapMarker }}>
      <ThemeProvider theme={lightTheme}>
        <QueryClientProvider client={createQueryClient()}>{element}</QueryClientProvider>
      </ThemeProvider>
    </AdaptersContext>,
  );
}

function AddressForm({ initialValue = null }) {
  const [value, setValue] = useState(initialValue);
  return (
    <AddressPicker
      label="Address"
      value={value}
      onChange={handleChange.mockImplementation(setValue)}
    />
  );
}

it('keeps the typed house number in a chosen suggestion', async () => {
  renderWithMap(<AddressForm />);

  fireEvent.changeText(screen.getByLabelText('Address'), 'хрещ 22');
  fireEvent.press(await screen.findByText('вулиця Хрещатик, 22, Київ'));

  expect(handleChange).toHaveBeenLastCalledWith({
    address: 'вулиця Хрещатик, 22, Київ',
    lat: 50.447,
    lng: 30.522,
  });
});

it('accepts an unlisted address with the pin at the search origin', async () => {
  mockApi.use(createHandler('get', '/places', () => ({ items: [] })));
  renderWithMap(<AddressForm />);

  fireEvent.changeText(screen.getByLabelText('Address'), 'Нова, 1');
  fireEvent.press(await screen.findByText('Use “Нова, 1”'));

  expect(handleChange).toHaveBeenLastCalledWith({ address: 'Нова, 1', lat: 50.45, lng: 30.523 });
});

it('keeps the pin when only the text is edited', async () => {
  renderWithMap(<AddressForm initialValue={SAVED_ADDRESS} />);

  fireEvent.changeText(screen.getByLabelText('Address'), 'Нова, 1а');
  fireEvent.press(await screen.findByText('Use “Нова, 1а”'));

  expect(handleChange).toHaveBeenLastCalledWith({ address: 'Нова, 1а', lat: 49, lng: 24 });
});

it('keeps the text when the pin is dragged', () => {
  renderWithMap(<AddressForm initialValue={SAVED_ADDRESS} />);

  fireEvent(screen.getByLabelText('Club location'), 'dragEnd', {
    nativeEvent: { coordinate: { latitude: 49.1, longitude: 24.2 } },
  });

  expect(handleChange).toHaveBeenLastCalledWith({ address: 'Нова, 1', lat: 49.1, lng: 24.2 });
});

it('opens the maps app of the platform from the snippet', () => {
  renderWithMap(
    <MapSnippet
      name="Judo & Co (Podil)"
      lat={50.4}
      lng={30.5}
      activityAreas={[]}
      categories={[]}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Open in Maps' }));

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=50.4,30.5&q=Judo%20%26%20Co%20Podil',
      android: 'geo:50.4,30.5?q=50.4,30.5(Judo%20%26%20Co%20Podil)',
    }),
  );
});
