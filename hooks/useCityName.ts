import { useTranslation } from 'react-i18next';

import type { City } from '@/context/location';

/** Returns a function that names a city in the current language. */
export function useCityName(): (city: City) => string {
  const { i18n } = useTranslation();
  const isUkrainian = i18n.language === 'uk';
  return (city) => (isUkrainian ? city.name : city.nameEn);
}
