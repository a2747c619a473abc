import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { GeoPoint } from '@/utils/geometry';

export interface City extends GeoPoint {
  name: string;
  nameEn: string;
}

const DEFAULT_CITY: City = { name: 'Київ', nameEn: 'Kyiv', lat: 50.45, lng: 30.523 };

/** `slow` also covers a position that could not be determined. */
export type LocationStatus = 'located' | 'denied' | 'disabled' | 'slow';

interface LocationState {
  isHydrated: boolean;
  /** Null until the first attempt has a result. */
  status: LocationStatus | null;
  devicePosition: GeoPoint | null;
  city: City | null;
  /** `city` outranks `devicePosition` until the user asks to be located or the app restarts. */
  prefersCity: boolean;
}

export const useLocationStore = create<LocationState>()(
  persist(
    (): LocationState => ({
      isHydrated: false,
      status: null,
      devicePosition: null,
      city: null,
      prefersCity: false,
    }),
    {
      name: 'search-origin',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ devicePosition, city }) => ({ devicePosition, city }),
      onRehydrateStorage: () => markHydrated,
    },
  ),
);

function markHydrated(): void {
  useLocationStore.setState({ isHydrated: true });
}

export function selectSearchOrigin({
  prefersCity,
  devicePosition,
  city,
}: LocationState): GeoPoint | City {
  return (prefersCity ? city : (devicePosition ?? city)) ?? DEFAULT_CITY;
}

/** The point that distances are measured from. It is known before the device is located. */
export function useSearchOrigin(): GeoPoint | City {
  return useLocationStore(selectSearchOrigin);
}

export function chooseCity({ name, nameEn, lat, lng }: City): void {
  useLocationStore.setState({ city: { name, nameEn, lat, lng }, prefersCity: true });
}
