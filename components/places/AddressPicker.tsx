import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MapPin } from '@/components/map/MapPin';
import { FieldLayout } from '@/components/ui/FieldLayout';
import { SearchInput } from '@/components/ui/SearchInput';
import { Stack } from '@/components/ui/Stack';
import { MAX_PLACE_QUERY_LENGTH } from '@/constants/discover';
import { RADIUS } from '@/constants/theme';
import { useAdapters } from '@/context/adapters';
import type { GeoPoint } from '@/utils/geometry';

import { AddressSuggestions } from './AddressSuggestions';

const STREET_ZOOM = 15;

interface AddressValue extends GeoPoint {
  address: string;
}

interface AddressPickerProps {
  label: string;
  /** Null from the first keystroke until a suggestion or the typed text is chosen. */
  value: AddressValue | null;
  onChange: (value: AddressValue | null) => void;
  error?: string;
}

export function AddressPicker({ label, value, onChange, error }: AddressPickerProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const [typedText, setTypedText] = useState('');
  const [previousPoint, setPreviousPoint] = useState<GeoPoint | null>(null);

  function handleChangeText(text: string): void {
    setTypedText(text);
    setPreviousPoint(text === '' ? null : (value ?? previousPoint));
    if (value) onChange(null);
  }

  function selectAddress(address: string, { lat, lng }: GeoPoint): void {
    Keyboard.dismiss();
    onChange({ address, lat, lng });
  }

  return (
    <Stack gap="sm">
      <SearchInput
        hideLabel={false}
        label={label}
        placeholder={t('discover.address.placeholder')}
        maxLength={MAX_PLACE_QUERY_LENGTH}
        value={value?.address ?? typedText}
        onChangeText={handleChangeText}
        error={error}
      />
      {!value && typedText.trim() !== '' && (
        <AddressSuggestions
          text={typedText.trim()}
          previousPoint={previousPoint}
          onSelect={selectAddress}
        />
      )}
      {value && (
        <FieldLayout hint={t('discover.address.dragHint')}>
          <View style={styles.map}>
            <MapView
              label={t('discover.address.map')}
              initialCamera={{ lat: value.lat, lng: value.lng, zoom: STREET_ZOOM }}
              onPress={(point) => selectAddress(value.address, point)}
            >
              <MapPin
                isSelected
                icon="map-marker"
                label={t('discover.address.pin')}
                lat={value.lat}
                lng={value.lng}
                onDragEnd={(point) => selectAddress(value.address, point)}
              />
            </MapView>
          </View>
        </FieldLayout>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, borderRadius: RADIUS.card, overflow: 'hidden' },
});
