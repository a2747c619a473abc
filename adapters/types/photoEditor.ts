// STUB
export type PhotoEditor = object;
