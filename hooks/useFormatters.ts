import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '@/utils/formatters';

/** The formatters change identity with the language, which invalidates memoized output. */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  return createFormatters(t, i18n.language);
}
