import { keepPreviousData } from '@tanstack/react-query';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapViewHandle } from '@/adapters/types/map';
import { useGetClubMap } from '@/api/generated/discover';
import { DevicePositionMarker } from '@/components/map/DevicePositionMarker';
import { Chip } from '@/components/ui/Chip';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Stack } from '@/components/ui/Stack';
import { CONTROL_HEIGHT, SCREEN_PADDING, SPACING } from '@/constants/theme';
import { useAdapters } from '@/context/adapters';
import { useBackButton } from '@/hooks/useBackButton';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useLocateAction } from '@/hooks/useLocateAction';
import { containsPoint, formatBounds, snapViewportBounds } from '@/utils/geometry';

import { type ClubCluster, createClusterIndex, listClusters } from './clubClusters';
import { ClubPreview } from './ClubPreview';
import { ClusterPin } from './ClusterPin';
import { LocationBanner } from './LocationBanner';
import { MapStatusBanner } from './MapStatusBanner';
import { PreviewSheet } from './PreviewSheet';
import { SearchControls } from './SearchControls';
import type { ClubSearch } from './useClubSearch';
import { useMapCamera } from './useMapCamera';

interface ClubMapViewProps {
  search: ClubSearch;
  onShowList: () => void;
}

export function ClubMapView({ search, onShowList }: ClubMapViewProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const mapRef = useRef<MapViewHandle>(null);
  const { initialCamera, viewport, setViewport, centerOnOrigin, panToPin, zoomOut } =
    useMapCamera(mapRef);
  const { requestLocation, isLocating } = useLocateAction(centerOnOrigin);
  const [selectedId, setSelectedId] = useState<string>();

  const bounds = snapViewportBounds(viewport);
  const query = useGetClubMap(
    { ...search.params, bbox: formatBounds(bounds) },
    {
      query: {
        select: createClusterIndex,
        placeholderData: keepPreviousData,
        meta: { skipsPersistence: true },
      },
    },
  );
  const clusters = query.data ? listClusters(query.data, bounds, viewport.zoom) : [];
  const selectedCluster = clusters.find((cluster) => cluster.id === selectedId);

  const handleClusterPress = useCallback(
    ({ id, lat, lng, expansionZoom }: ClubCluster) => {
      Keyboard.dismiss();
      setSelectedId(expansionZoom === undefined ? id : undefined);
      if (expansionZoom === undefined) panToPin({ lat, lng });
      else mapRef.current?.moveCamera({ lat, lng, zoom: expansionZoom });
    },
    [panToPin],
  );

  function clearSelection(): void {
    Keyboard.dismiss();
    setSelectedId(undefined);
  }

  useBackButton(selectedCluster ? clearSelection : onShowList);

  return (
    <ScreenFrame header={<FocusedStatusBar style="auto" />}>
      <MapView
        ref={mapRef}
        label={t('discover.clubMap')}
        initialCamera={initialCamera}
        bottomInset={bottomInset}
        onViewportChange={setViewport}
        onPress={clearSelection}
      >
        <DevicePositionMarker />
        {clusters.map((cluster) => (
          <ClusterPin
            key={cluster.id}
            {...cluster}
            isSelected={cluster === selectedCluster}
            onPress={handleClusterPress}
          />
        ))}
      </MapView>
      <Stack gap="sm" style={[styles.controls, { marginTop: insets.top + SPACING.md }]}>
        <SearchControls
          floating
          search={search}
          leadingChip={
            <Chip icon="format-list-bulleted" label={t('discover.list')} onPress={onShowList} />
          }
        />
        <LocationBanner isOnMap />
        <MapStatusBanner
          query={query}
          search={search}
          hasVisibleClubs={clusters.some((cluster) => containsPoint(viewport.bounds, cluster))}
          onZoomOut={zoomOut}
        />
      </Stack>
      <IconButton
        variant="floating"
        icon="crosshairs-gps"
        size={CONTROL_HEIGHT}
        label={t('discover.location.locate')}
        disabled={isLocating}
        onPress={() => void requestLocation()}
        style={[styles.locateButton, { bottom: bottomInset + SPACING.lg }]}
      />
      {selectedCluster && (
        <PreviewSheet onDismiss={clearSelection}>
          <ClubPreview params={{ ...search.params, bbox: selectedCluster.bbox }} />
        </PreviewSheet>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_PADDING, pointerEvents: 'box-none' },
  locateButton: { position: 'absolute', right: SCREEN_PADDING },
});
