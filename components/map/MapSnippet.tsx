import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getClubIcon } from '@/constants/activities';
import { RADIUS, SHADOW, SPACING } from '@/constants/theme';
import { useAdapters } from '@/context/adapters';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { GeoPoint } from '@/utils/geometry';
import { showErrorToast } from '@/utils/toast';

import { MapPin } from './MapPin';

const SNIPPET_ZOOM = 15;

interface MapSnippetProps extends GeoPoint {
  name: string;
  activityAreas: string[];
  categories: string[];
}

function createMapsUrl(name: string, { lat, lng }: GeoPoint): string {
  // Parentheses delimit the label of a `geo:` URI.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`
    : `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}

/** A static map with the club's pin. A tap opens the phone's maps app. */
export function MapSnippet({ name, lat, lng, ...club }: MapSnippetProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const { colors } = useAppTheme();

  function openMapsApp(): void {
    openURL(createMapsUrl(name, { lat, lng })).catch(() =>
      showErrorToast(t('discover.snippet.failed')),
    );
  }

  return (
    <View style={styles.snippet}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <MapView
          key={`${lat},${lng}`}
          isStatic
          label={name}
          initialCamera={{ lat, lng, zoom: SNIPPET_ZOOM }}
        >
          <MapPin isSelected lat={lat} lng={lng} label={name} icon={getClubIcon(club)} />
        </MapView>
      </View>
      <Touchable
        aria-label={t('discover.snippet.open')}
        onPress={openMapsApp}
        style={styles.overlay}
      >
        <Inline gap="xs" style={[styles.caption, { backgroundColor: colors.surface }]}>
          <Icon name="directions" size={18} tone="primary" />
          <Text variant="captionBold">{t('discover.snippet.open')}</Text>
        </Inline>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  snippet: { height: 190, borderRadius: RADIUS.card, overflow: 'hidden' },
  overlay: { flex: 1, alignItems: 'flex-end', padding: SPACING.sm },
  caption: { padding: SPACING.sm, borderRadius: RADIUS.chip, boxShadow: SHADOW.card },
});
