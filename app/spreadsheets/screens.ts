export type SpreadsheetParamList = {
  ImportStudents: { clubId: string };
  ExportData: { clubId: string };
};

// STUB
export const SPREADSHEET_SCREENS = {};
