import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { TimeField } from '@/components/form/TimeField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { CONTROL_HEIGHT } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { WEEKDAYS } from '@/utils/dates';

import { DEFAULT_SLOT, type GroupFormControl } from './groupFormSchema';

const MAX_SLOT_COUNT = 28;
/** Most groups meet every other day. */
const SUGGESTED_DAY_INTERVAL = 2;

export function SlotFields({ control }: { control: GroupFormControl }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayLong } = useFormatters();
  const { fields, append, remove } = useFieldArray({ control, name: 'slots', keyName: 'key' });
  const slots = useWatch({ control, name: 'slots' });
  const weekdayOptions = WEEKDAYS.map((value) => ({ value, label: formatWeekdayLong(value) }));

  function addSlot(): void {
    const lastSlot = slots.at(-1);
    const slot = lastSlot && {
      weekday: ((lastSlot.weekday - 1 + SUGGESTED_DAY_INTERVAL) % WEEKDAYS.length) + 1,
      startTime: lastSlot.startTime,
      durationMin: lastSlot.durationMin,
    };
    append(slot ?? DEFAULT_SLOT, { shouldFocus: false });
  }

  return (
    <Stack gap="sm">
      {fields.map(({ key }, index) => (
        <Card key={key}>
          <Inline align="flex-end">
            <SelectField
              control={control}
              name={`slots.${index}.weekday`}
              label={t('clubs.groupEditor.weekday')}
              options={weekdayOptions}
              style={styles.field}
            />
            <IconButton
              icon="trash-can-outline"
              tone="secondary"
              size={CONTROL_HEIGHT}
              label={t('clubs.groupEditor.removeSlot', { position: index + 1 })}
              onPress={() => remove(index)}
            />
          </Inline>
          <Inline align="flex-start">
            <TimeField
              control={control}
              name={`slots.${index}.startTime`}
              label={t('clubs.groupEditor.startTime')}
              style={styles.field}
            />
            <NumberField
              control={control}
              name={`slots.${index}.durationMin`}
              label={t('clubs.groupEditor.duration')}
              suffix={t('clubs.groupEditor.minutesSuffix')}
              style={styles.field}
            />
          </Inline>
        </Card>
      ))}
      {fields.length < MAX_SLOT_COUNT && (
        <Button
          compact
          variant="secondary"
          icon="plus"
          label={t('clubs.groupEditor.addSlot')}
          onPress={addSlot}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
