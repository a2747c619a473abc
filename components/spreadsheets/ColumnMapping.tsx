import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportField, ImportLayout } from '@/api/generated/api.schemas';
import { Banner } from '@/components/ui/Banner';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { ColumnRow } from './ColumnRow';
import { LayoutPicker } from './LayoutPicker';
import type { ImportWizard } from './useImportWizard';

interface ColumnMappingProps {
  wizard: ImportWizard;
  layout: ImportLayout;
}

export function ColumnMapping({ wizard, layout }: ColumnMappingProps): ReactElement {
  const { t } = useTranslation();
  const { options, updateOptions } = wizard;
  const fields = options.columnFields ?? layout.columns.map(({ field }) => field);

  /** Takes `newField` away from the column that had it. */
  function assignField(columnIndex: number, newField: ImportField): void {
    const columnFields = fields.map((field) => (field === newField ? 'ignored' : field));
    columnFields[columnIndex] = newField;
    updateOptions({ columnFields });
  }

  return (
    <>
      {layout.sheetNames.length > 1 && (
        <LayoutPicker
          label={t('spreadsheets.columns.sheet')}
          hint={t('spreadsheets.columns.sheetHint')}
          options={layout.sheetNames.map((label, value) => ({ label, value }))}
          value={options.sheetIndex ?? layout.sheetIndex}
          onChange={(sheetIndex) =>
            updateOptions({ sheetIndex, headerRowNumber: undefined, columnFields: undefined })
          }
        />
      )}
      {layout.hasNameColumn ? (
        <Text tone="secondary">{t('spreadsheets.columns.hint')}</Text>
      ) : (
        <Banner tone="warning" message={t('spreadsheets.columns.nameMissing')} />
      )}
      <Stack gap="sm">
        {layout.columns.map(
          (column, index) =>
            (column.header !== '' || column.sampleValues.length > 0) && (
              <ColumnRow
                key={column.letter}
                column={column}
                field={fields[index] ?? 'ignored'}
                onChange={(field) => assignField(index, field)}
              />
            ),
        )}
      </Stack>
      <LayoutPicker
        label={t('spreadsheets.columns.headerRow')}
        options={[
          { value: 0, label: t('spreadsheets.columns.noHeader') },
          ...layout.leadingRows.map(({ rowNumber, text }) => ({
            value: rowNumber,
            label: t('spreadsheets.columns.row', { rowNumber }),
            description: text,
          })),
        ]}
        value={options.headerRowNumber ?? layout.headerRowNumber}
        onChange={(headerRowNumber) => updateOptions({ headerRowNumber })}
      />
    </>
  );
}
