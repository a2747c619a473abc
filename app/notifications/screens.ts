import { AnnouncementsScreen } from './AnnouncementsScreen';
import { InboxScreen } from './InboxScreen';
import { NewAnnouncementScreen } from './NewAnnouncementScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { ReportAbsenceScreen } from './ReportAbsenceScreen';
import { ReportPaymentScreen } from './ReportPaymentScreen';

export type NotificationParamList = {
  Inbox: undefined;
  NotificationSettings: undefined;
  /** Without `clubId` it lists the announcements of all the user's clubs. */
  Announcements: { clubId?: string };
  NewAnnouncement: { clubId: string };
  ReportAbsence: { membershipId: string; sessionId?: string };
  ReportPayment: { chargeId: string };
};

export const NOTIFICATION_SCREENS = {
  Inbox: InboxScreen,
  NotificationSettings: NotificationSettingsScreen,
  Announcements: AnnouncementsScreen,
  NewAnnouncement: NewAnnouncementScreen,
  ReportAbsence: ReportAbsenceScreen,
  ReportPayment: ReportPaymentScreen,
};
