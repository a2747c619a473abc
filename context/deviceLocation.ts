import * as Location from 'expo-location';

import { containsPoint, createBoundsAround, type GeoPoint } from '@/utils/geometry';

import { type LocationStatus, useLocationStore } from './location';

const LOCATION_TIMEOUT_MS = 8_000;
const MAX_POSITION_AGE_MS = 60_000;
/** A shorter move keeps the stored position, and with it the key of the cached club list. */
const MIN_MOVE_METERS = 75;

async function requestLocationAccess(
  mayPrompt: boolean,
): Promise<'granted' | 'denied' | 'disabled'> {
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  let permission = await Location.getForegroundPermissionsAsync();
  if (
    !permission.granted &&
    (mayPrompt || permission.status === Location.PermissionStatus.UNDETERMINED)
  ) {
    permission = await Location.requestForegroundPermissionsAsync();
  }
  return permission.granted ? 'granted' : 'denied';
}

async function readDevicePosition(mayPrompt: boolean): Promise<GeoPoint> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: mayPrompt }));
  return { lat: coords.latitude, lng: coords.longitude };
}

function storeLocationResult(
  result: GeoPoint | Exclude<LocationStatus, 'located'>,
): LocationStatus {
  const { devicePosition } = useLocationStore.getState();
  if (typeof result === 'string') {
    useLocationStore.setState({
      status: result,
      devicePosition: result === 'slow' ? devicePosition : null,
    });
    return result;
  }
  const isUnmoved =
    devicePosition && containsPoint(createBoundsAround(devicePosition, MIN_MOVE_METERS), result);
  useLocationStore.setState({
    status: 'located',
    devicePosition: isUnmoved ? devicePosition : result,
  });
  return 'located';
}

/**
 * Updates the device's position. Without `mayPrompt`, the system asks for the permission only if it
 * never has. The timeout starts after the prompt and resolves to `slow`; a later position is still
 * stored.
 */
export async function locateDevice({ mayPrompt }: { mayPrompt: boolean }): Promise<LocationStatus> {
  const access = await requestLocationAccess(mayPrompt).catch(() => 'slow' as const);
  if (access !== 'granted') return storeLocationResult(access);

  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(storeLocationResult('slow')), LOCATION_TIMEOUT_MS);
    void readDevicePosition(mayPrompt)
      .catch(() => 'slow' as const)
      .then((result) => {
        clearTimeout(timer);
        resolve(storeLocationResult(result));
      });
  });
}
