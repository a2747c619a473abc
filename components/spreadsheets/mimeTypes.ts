export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Android's document providers report a .csv file under any of the types after the first. */
export const PICKER_MIME_TYPES = [
  XLSX_MIME_TYPE,
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];
