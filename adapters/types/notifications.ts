// STUB
export type NotificationAdapter = object;
