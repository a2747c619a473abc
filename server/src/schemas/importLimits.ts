export const MAX_ROW_COUNT = 5_000;
export const MAX_COLUMN_COUNT = 200;
