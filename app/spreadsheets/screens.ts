import { ExportDataScreen } from './ExportDataScreen';
import { ImportStudentsScreen } from './ImportStudentsScreen';

export type SpreadsheetParamList = {
  ImportStudents: { clubId: string };
  ExportData: { clubId: string };
};

export const SPREADSHEET_SCREENS = {
  ImportStudents: ImportStudentsScreen,
  ExportData: ExportDataScreen,
};
