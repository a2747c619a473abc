import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/api/generated/api.schemas';
import { MapSnippet } from '@/components/map/MapSnippet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';

export function ClubLocationTab({ club }: { club: Club }): ReactElement {
  const { t } = useTranslation();
  const { name, lat, lng, activityAreas, categories } = club;

  if (lat === null || lng === null) {
    return <EmptyState compact icon="map-marker-outline" title={t('clubs.noAddress')} />;
  }

  return (
    <>
      <Row
        icon="map-marker-outline"
        title={club.address || name}
        subtitle={club.format === 'online' ? t('clubs.page.onlineNote') : null}
      />
      <MapSnippet
        name={name}
        lat={lat}
        lng={lng}
        activityAreas={activityAreas}
        categories={categories}
      />
    </>
  );
}
