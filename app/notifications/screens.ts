export type NotificationParamList = {
  Inbox: undefined;
  NotificationSettings: undefined;
  Announcements: { clubId: string };
  ReportAbsence: { membershipId: string; sessionId?: string };
};

// STUB
export const NOTIFICATION_SCREENS = {};
