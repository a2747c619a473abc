import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ImportSummary } from '@/api/generated/api.schemas';
import { Button } from '@/components/ui/Button';
import { Confirmation } from '@/components/ui/Confirmation';
import { DetailRow } from '@/components/ui/DetailRow';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';

import { ImportHeader } from './ImportHeader';
import { ImportTotals } from './ImportTotals';

interface ImportResultProps {
  fileName: string | undefined;
  summary: ImportSummary;
  onOpenRoster: () => void;
}

export function ImportResult({ fileName, summary, onOpenRoster }: ImportResultProps): ReactElement {
  const { t } = useTranslation();
  const { studentCount, rowCounts } = summary;
  return (
    <Screen
      header={<ImportHeader fileName={fileName} />}
      footer={
        <Button
          variant="primary"
          label={t('spreadsheets.result.openRoster')}
          onPress={onOpenRoster}
        />
      }
    >
      <Confirmation
        title={t('spreadsheets.result.title', { count: studentCount })}
        message={t('spreadsheets.result.message')}
      >
        <Stack gap="sm" style={styles.totals}>
          <ImportTotals summary={summary} />
          {rowCounts.faulty > 0 && (
            <DetailRow
              label={t('spreadsheets.result.skippedRows')}
              value={rowCounts.faulty}
              tone="error"
            />
          )}
        </Stack>
      </Confirmation>
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { alignSelf: 'stretch' },
});
