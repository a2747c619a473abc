import { useTranslation } from 'react-i18next';

import { isCatalogActivity } from '@/constants/activities';

/** Returns a function that translates a catalog key and leaves a coach's own text unchanged. */
export function useActivityName(): (activityArea: string) => string {
  const { t } = useTranslation();
  return (activityArea) =>
    isCatalogActivity(activityArea) ? t(`activities.names.${activityArea}`) : activityArea;
}
