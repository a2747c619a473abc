import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place } from '@/api/generated/api.schemas';
import type { ScreenProps } from '@/app/navigation/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { Row } from '@/components/ui/Row';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SearchInput } from '@/components/ui/SearchInput';
import { MAX_PLACE_QUERY_LENGTH } from '@/constants/discover';
import { chooseCity } from '@/context/location';
import { useCityName } from '@/hooks/useCityName';
import { useLocateAction } from '@/hooks/useLocateAction';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { useRegionName } from '@/hooks/useRegionName';

export function CityPickerScreen({ navigation }: ScreenProps<'CityPicker'>): ReactElement {
  const { t } = useTranslation();
  const getCityName = useCityName();
  const getRegionName = useRegionName();
  const [text, setText] = useState('');
  const query = usePlaceSearch(text, 'city');
  const { requestLocation, isLocating } = useLocateAction(() => {
    if (navigation.isFocused()) navigation.goBack();
  });

  function selectCity(city: Place): void {
    chooseCity(city);
    navigation.goBack();
  }

  return (
    <ListScreen
      header={
        <Header
          title={t('discover.cities.title')}
          subtitle={t('discover.cities.subtitle')}
          watermarkText={t('discover.cities.watermark')}
        />
      }
      listHeader={
        <>
          <SearchInput
            label={t('discover.cities.search')}
            maxLength={MAX_PLACE_QUERY_LENGTH}
            value={text}
            onChangeText={setText}
          />
          {text === '' && (
            <Row
              icon="crosshairs-gps"
              title={t('discover.location.locate')}
              titleTone="primary"
              showChevron={false}
              disabled={isLocating}
              onPress={() => void requestLocation()}
            />
          )}
        </>
      }
      query={query}
      skeleton={<RowsSkeleton showAvatar={false} />}
      emptyState={
        <EmptyState
          icon="city-variant-outline"
          title={t('discover.cities.emptyTitle')}
          message={t('discover.cities.emptyMessage')}
          action={{ label: t('common.clearSearch'), onPress: () => setText('') }}
        />
      }
      getItems={(places) => places.items}
      keyExtractor={(city) => String(city.id)}
      renderItem={(city) => (
        <Row
          title={getCityName(city)}
          subtitle={getRegionName(city)}
          onPress={() => selectCity(city)}
        />
      )}
    />
  );
}
