import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useUserId } from './auth';

interface SelectedClubState {
  isLoaded: boolean;
  clubIdsByUserId: Record<string, string>;
}

interface SelectedClub {
  /** False until the stored choice has been read. */
  isLoaded: boolean;
  clubId: string | undefined;
  selectClub: (clubId: string) => void;
}

const useSelectedClubStore = create(
  persist((): SelectedClubState => ({ isLoaded: false, clubIdsByUserId: {} }), {
    name: 'selected-clubs',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ clubIdsByUserId }) => ({ clubIdsByUserId }),
    onRehydrateStorage: () => markLoaded,
  }),
);

function markLoaded(): void {
  useSelectedClubStore.setState({ isLoaded: true });
}

/** The club that the Manage tab displays, remembered for each account on the device. */
export function useSelectedClub(): SelectedClub {
  const userId = useUserId() ?? '';
  const { isLoaded, clubIdsByUserId } = useSelectedClubStore();
  return {
    isLoaded,
    clubId: clubIdsByUserId[userId],
    selectClub: (clubId) => storeClubId(userId, clubId),
  };
}

function storeClubId(userId: string, clubId: string): void {
  useSelectedClubStore.setState(({ clubIdsByUserId }) => ({
    clubIdsByUserId: { ...clubIdsByUserId, [userId]: clubId },
  }));
}

export function clearSelectedClub(userId: string): void {
  const clubIdsByUserId = { ...useSelectedClubStore.getState().clubIdsByUserId };
  delete clubIdsByUserId[userId];
  useSelectedClubStore.setState({ clubIdsByUserId });
}
