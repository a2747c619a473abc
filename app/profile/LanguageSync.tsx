import { useEffect } from 'react';

import { useGetMe, useUpdateMe } from '@/api/generated/account';
import { useLanguage } from '@/context/language';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Keeps the user's language on the server, which mail and notifications use, equal to the app's. */
export function LanguageSync(): null {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const serverLanguage = useGetMe().data?.language;
  const { mutate: updateMe } = useUpdateMe();

  useEffect(() => {
    if (isOnline && serverLanguage && serverLanguage !== language) updateMe({ data: { language } });
  }, [isOnline, language, serverLanguage, updateMe]);

  return null;
}
