import type { Place } from '@/api/generated/api.schemas';
import { ENGLISH_REGION_NAMES } from '@/constants/regions';
import { useLanguage } from '@/context/language';

/** Returns a function that names a place's region, or returns null when its city is the region. */
export function useRegionName(): (place: Place) => string | null {
  const isUkrainian = useLanguage() === 'uk';
  return ({ city, region }) => {
    if (region === city) return null;
    return isUkrainian ? region : (ENGLISH_REGION_NAMES.get(region) ?? region);
  };
}
