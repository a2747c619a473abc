import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ImportSummary } from '@/api/generated/api.schemas';
import { Button } from '@/components/ui/Button';
import { Confirmation } from '@/components/ui/Confirmation';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';

import { ImportHeader } from './ImportHeader';
import { ImportTotals } from './ImportTotals';
import type { ImportWizard } from './useImportWizard';

interface ImportResultProps {
  wizard: ImportWizard;
  summary: ImportSummary;
}

export function ImportResult({ wizard, summary }: ImportResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clubId, fileName, nextSheetName, openNextSheet } = wizard;
  const { studentCount, rowCounts } = summary;
  return (
    <Screen
      header={<ImportHeader fileName={fileName} />}
      footer={
        <Button
          variant="primary"
          label={t('spreadsheets.result.openRoster')}
          onPress={() => navigation.dispatch(StackActions.popTo('Roster', { clubId }))}
        />
      }
    >
      <Confirmation
        title={t('spreadsheets.result.title', { count: studentCount })}
        message={t('spreadsheets.result.message')}
      >
        <Stack style={styles.totals}>
          {nextSheetName !== undefined && (
            <Row
              icon="file-import-outline"
              title={t('spreadsheets.result.nextSheet')}
              subtitle={nextSheetName}
              onPress={openNextSheet}
            />
          )}
          <Row
            icon="send-outline"
            title={t('invitations.families.title')}
            onPress={() => navigation.navigate('InviteFamilies', { clubId })}
          />
          <ImportTotals summary={summary} skippedRowCount={rowCounts.faulty} />
        </Stack>
      </Confirmation>
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { alignSelf: 'stretch' },
});
