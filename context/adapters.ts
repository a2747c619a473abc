import { createContext, use } from 'react';

import type { NativeAdapters } from '@/adapters/types';

export const AdaptersContext = createContext<NativeAdapters | null>(null);

export function useAdapters(): NativeAdapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext provider');
  return adapters;
}
