import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { SearchInput } from '@/components/ui/SearchInput';
import { Stack } from '@/components/ui/Stack';
import { CONTROL_HEIGHT } from '@/constants/theme';

import { ActiveFilterChips } from './ActiveFilterChips';
import { CategoryChips } from './CategoryChips';
import { countActiveFilters } from './clubFilters';
import { FilterSheet } from './FilterSheet';
import { ParticipantChips } from './ParticipantChips';
import type { ClubSearch } from './useClubSearch';

const MAX_SEARCH_LENGTH = 100;

interface SearchControlsProps {
  search: ClubSearch;
  /** Raises the input over the map. */
  floating?: boolean;
  /** The view's own chip: the sort order, or the way back to the list. */
  leadingChip: ReactNode;
}

export function SearchControls({
  search,
  floating,
  leadingChip,
}: SearchControlsProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const controlProps = { filters: search.filters, onChange: search.changeFilters };

  return (
    <Stack gap="sm">
      <Inline>
        <SearchInput
          floating={floating}
          label={t('discover.search')}
          maxLength={MAX_SEARCH_LENGTH}
          value={search.text}
          onChangeText={search.setText}
          style={styles.input}
        />
        <IconButton
          variant="inverse"
          icon="tune-variant"
          size={CONTROL_HEIGHT}
          label={t('discover.filters.title')}
          badgeCount={countActiveFilters(search.filters)}
          onPress={() => setIsSheetVisible(true)}
        />
      </Inline>
      <ChipRow>
        {leadingChip}
        <ActiveFilterChips {...controlProps} />
        <ParticipantChips {...controlProps} />
        <CategoryChips {...controlProps} />
      </ChipRow>
      {isSheetVisible && (
        <FilterSheet
          {...controlProps}
          onClear={search.clearSearch}
          onDismiss={() => setIsSheetVisible(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
});
