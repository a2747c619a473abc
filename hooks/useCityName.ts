import { useLanguage } from '@/context/language';
import type { City } from '@/context/location';

/** Returns a function that names a city in the current language. */
export function useCityName(): (city: City) => string {
  const isUkrainian = useLanguage() === 'uk';
  return (city) => (isUkrainian ? city.name : city.nameEn);
}
