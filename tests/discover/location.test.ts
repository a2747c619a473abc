import * as Location from 'expo-location';

import { locateDevice } from '@/context/deviceLocation';
import { chooseCity, selectSearchOrigin, useLocationStore } from '@/context/location';

const LVIV = { name: 'Львів', nameEn: 'Lviv', lat: 49.84, lng: 24.03 };

function getOrigin() {
  return selectSearchOrigin(useLocationStore.getState());
}

/** Starts to locate a device that reports its position in Odesa after 20 seconds. */
function startSlowLocation() {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Location.getCurrentPositionAsync.mockReturnValueOnce(
    new Promise((resolve) =>
      setTimeout(resolve, 20_000, { coords: { latitude: 46.48, longitude: 30.74 } }),
    ),
  );
  const handleStatus = jest.fn();
  void locateDevice({ mayPrompt: false }).then(handleStatus);
  return handleStatus;
}

beforeEach(() => {
  jest.useFakeTimers();
  useLocationStore.setState(useLocationStore.getInitialState());
});

afterEach(() => jest.clearAllTimers());

it('has the status slow after 8 seconds without a position', async () => {
  startSlowLocation();

  await jest.advanceTimersByTimeAsync(8_000);

  expect(useLocationStore.getState().status).toBe('slow');
});

it('resolves at the timeout, which enables the locate button again', async () => {
  const handleStatus = startSlowLocation();

  await jest.advanceTimersByTimeAsync(8_000);

  expect(handleStatus).toHaveBeenCalledWith('slow');
});

it('does not time out while the permission prompt is open', async () => {
  Location.requestForegroundPermissionsAsync.mockReturnValueOnce(new Promise(() => {}));
  void locateDevice({ mayPrompt: true });

  await jest.advanceTimersByTimeAsync(20_000);

  expect(useLocationStore.getState().status).toBeNull();
});

it('uses a position that arrives after the timeout', async () => {
  startSlowLocation();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(getOrigin()).toEqual({ lat: 46.48, lng: 30.74 });
});

it('keeps a city that was chosen before the position arrived', async () => {
  startSlowLocation();
  chooseCity(LVIV);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(getOrigin()).toEqual(LVIV);
});

it('discards the stored position when the permission is revoked', async () => {
  useLocationStore.setState({ devicePosition: { lat: 46.48, lng: 30.74 }, city: LVIV });

  await locateDevice({ mayPrompt: false });

  expect(getOrigin()).toEqual(LVIV);
});

it('does not request a denied permission again by itself', async () => {
  await locateDevice({ mayPrompt: false });

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
