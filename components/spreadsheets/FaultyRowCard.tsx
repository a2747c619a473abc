import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportRow } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/utils/text';

export function FaultyRowCard({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation();
  const { rowNumber, name, issues } = row;
  return (
    <Card>
      <Text variant="bodyBold">
        {joinDetails(t('spreadsheets.columns.row', { rowNumber }), name)}
      </Text>
      {issues.map(({ columnLetter, field, value, message }) => (
        <Stack key={field} gap="xs">
          <Inline wrap gap="sm">
            <Text variant="captionBold" tone="secondary">
              {joinDetails(
                columnLetter && t('spreadsheets.columns.column', { letter: columnLetter }),
                field !== 'ignored' && t(`spreadsheets.fields.${field}`),
              )}
            </Text>
            {value ? <Badge tone="error" label={value} /> : null}
          </Inline>
          <Text variant="caption">{message}</Text>
        </Stack>
      ))}
    </Card>
  );
}
