import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

/** Illustrates the layout that the import reads. */
export function ExampleTable(): ReactElement {
  const { t } = useTranslation();
  const example = t('spreadsheets.file.example', { returnObjects: true });
  const columns = [
    { field: 'name', values: [example.firstStudent, example.secondStudent] },
    { field: 'group', values: [example.firstGroup, example.secondGroup] },
    { field: 'openingDebt', values: ['0', '600'] },
  ] as const;

  return (
    <Card variant="dark">
      <Inline aria-hidden justify="space-between" wrap>
        {columns.map(({ field, values }) => (
          <Stack key={field} gap="sm">
            <Text variant="label" tone="accent">
              {t(`spreadsheets.fields.${field}`)}
            </Text>
            {values.map((value) => (
              <Text key={value} variant="caption" tone="onDark">
                {value}
              </Text>
            ))}
          </Stack>
        ))}
      </Inline>
    </Card>
  );
}
