import { useTranslation } from 'react-i18next';

import type { Place } from '@/api/generated/api.schemas';
import { ENGLISH_REGION_NAMES } from '@/constants/regions';

/** Returns a function that names a place's region, or returns null when its city is the region. */
export function useRegionName(): (place: Place) => string | null {
  const { i18n } = useTranslation();
  const isUkrainian = i18n.language === 'uk';
  return ({ city, region }) => {
    if (region === city) return null;
    return isUkrainian ? region : (ENGLISH_REGION_NAMES.get(region) ?? region);
  };
}
