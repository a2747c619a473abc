import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type ImportColumn, ImportField } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/utils/text';

interface ColumnRowProps {
  column: ImportColumn;
  field: ImportField;
  onChange: (field: ImportField) => void;
}

export function ColumnRow({ column, field, onChange }: ColumnRowProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { letter, header, sampleValues } = column;
  const title = header || t('spreadsheets.columns.column', { letter });
  const isIgnored = field === 'ignored';

  return (
    <>
      <Row
        title={title}
        subtitle={joinDetails(...sampleValues) || t('spreadsheets.columns.noValues')}
        leading={
          <Text
            variant="section"
            tone={isIgnored ? 'secondary' : 'primary'}
            align="center"
            style={styles.letter}
          >
            {letter}
          </Text>
        }
        onPress={() => setIsSheetVisible(true)}
      >
        <Badge
          label={t(`spreadsheets.fields.${field}`)}
          tone={isIgnored ? 'neutral' : 'success'}
          icon={isIgnored ? 'minus' : 'check'}
        />
      </Row>
      <OptionSheet
        visible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        title={title}
        options={Object.values(ImportField).map((value) => ({
          value,
          label: t(`spreadsheets.fields.${value}`),
        }))}
        value={field}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  letter: { minWidth: 24 },
});
