import AsyncStorage from '@react-native-async-storage/async-storage';
import { useTranslation } from 'react-i18next';

import { i18n, type Language, LANGUAGES } from '@/locales/i18n';

const STORAGE_KEY = 'language';

/** Each name is in its own language, so that a user can find theirs in any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { uk: 'Українська', en: 'English' };

/** Applies the language chosen on this device. Without one, the device's language stays. */
export async function loadLanguage(): Promise<void> {
  const storedLanguage = await AsyncStorage.getItem(STORAGE_KEY);
  const language = LANGUAGES.find((candidate) => candidate === storedLanguage);
  if (language) await i18n.changeLanguage(language);
}

export async function saveLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'uk' ? 'uk' : 'en';
}
