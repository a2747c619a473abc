// The API's input limits that several forms share.

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2_000;
export const MIN_DURATION_MINUTES = 5;
export const MAX_DURATION_MINUTES = 720;
