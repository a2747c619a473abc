import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FieldLayout } from '@/components/ui/FieldLayout';
import { Inline } from '@/components/ui/Inline';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';

import { ActivityFilter } from './ActivityFilter';
import { CategoryChips } from './CategoryChips';
import type { FilterControlProps } from './clubFilters';
import { ParticipantChips } from './ParticipantChips';
import { PriceFilter } from './PriceFilter';
import { SteppedSlider } from './SteppedSlider';
import { WeekdayFilter } from './WeekdayFilter';

const MAX_AGE = 80;
const FORMATS = ['group', 'individual', 'online'] as const;

interface FilterSheetProps extends FilterControlProps {
  onClear: () => void;
  onDismiss: () => void;
}

/** Each change applies at once, so dismissing the sheet loses nothing. */
export function FilterSheet({
  filters,
  onChange,
  onClear,
  onDismiss,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      visible
      title={t('discover.filters.title')}
      onDismiss={onDismiss}
      footer={
        <Inline>
          <Button
            variant="secondary"
            label={t('discover.filters.reset')}
            onPress={onClear}
            style={styles.button}
          />
          <Button
            label={t('discover.filters.showClubs')}
            onPress={onDismiss}
            style={styles.button}
          />
        </Inline>
      }
    >
      <FieldLayout label={t('discover.filters.category')}>
        <ChipRow wrap>
          <CategoryChips filters={filters} onChange={onChange} />
        </ChipRow>
      </FieldLayout>
      <ActivityFilter filters={filters} onChange={onChange} />
      <Stack gap="none">
        <SteppedSlider
          label={t('discover.filters.age')}
          min={0}
          max={MAX_AGE}
          value={filters.age ?? 0}
          formatValue={(age) => String(age || t('discover.filters.anyValue'))}
          onChange={(age) => onChange({ age: age || undefined, participantId: undefined })}
        />
        <ChipRow wrap>
          <ParticipantChips filters={filters} onChange={onChange} />
        </ChipRow>
      </Stack>
      <WeekdayFilter filters={filters} onChange={onChange} />
      <FieldLayout label={t('discover.filters.format')}>
        <ChipRow wrap>
          {FORMATS.map((format) => (
            <Chip
              key={format}
              label={t(`activities.formats.${format}`)}
              selected={format === filters.format}
              onPress={() => onChange({ format: format === filters.format ? undefined : format })}
            />
          ))}
        </ChipRow>
      </FieldLayout>
      <PriceFilter filters={filters} onChange={onChange} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
