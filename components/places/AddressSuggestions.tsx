import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Place } from '@/api/generated/api.schemas';
import { QueryContent } from '@/components/ui/QueryContent';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Stack } from '@/components/ui/Stack';
import { RADIUS } from '@/constants/theme';
import { useKeyboardClearance } from '@/context/keyboardClearance';
import { useSearchOrigin } from '@/context/location';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { useRegionName } from '@/hooks/useRegionName';
import type { GeoPoint } from '@/utils/geometry';

const MAX_SUGGESTION_COUNT = 4;
/** The share of the window's height that stays free for suggestions above the keyboard. */
const KEYBOARD_CLEARANCE_RATIO = 0.15;

interface AddressSuggestionsProps {
  text: string;
  /** The pin's position before the text was edited. It stays there if the typed text is kept. */
  previousPoint: GeoPoint | null;
  onSelect: (address: string, point: GeoPoint) => void;
}

function formatAddress({ placeType, name, houseNumber, city }: Place): string {
  return placeType === 'city' ? name : [name, houseNumber, city].filter(Boolean).join(', ');
}

export function AddressSuggestions({
  text,
  previousPoint,
  onSelect,
}: AddressSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const getRegionName = useRegionName();
  const origin = useSearchOrigin();
  const query = usePlaceSearch(text);

  useKeyboardClearance(useWindowDimensions().height * KEYBOARD_CLEARANCE_RATIO);

  function selectPlace(place: Place): void {
    const isStreetUnlisted = place.placeType === 'city' && place.isPartialMatch;
    onSelect(isStreetUnlisted ? text : formatAddress(place), place);
  }

  return (
    <Stack gap="xs">
      <QueryContent
        query={query}
        skeleton={
          <SkeletonGroup>
            <Skeleton height={56} radius={RADIUS.control} />
          </SkeletonGroup>
        }
      >
        {({ items }) =>
          items
            .slice(0, MAX_SUGGESTION_COUNT)
            .map((place) => (
              <Row
                key={place.id}
                icon={place.placeType === 'city' ? 'city-variant-outline' : 'map-marker-outline'}
                title={formatAddress(place)}
                subtitle={getRegionName(place)}
                showChevron={false}
                onPress={() => selectPlace(place)}
              />
            ))
        }
      </QueryContent>
      <Row
        icon="map-marker-plus-outline"
        title={t('discover.address.useTyped', { address: text })}
        subtitle={t('discover.address.useTypedHint')}
        showChevron={false}
        onPress={() => onSelect(text, previousPoint ?? query.data?.items[0] ?? origin)}
      />
    </Stack>
  );
}
