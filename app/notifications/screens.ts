import { AnnouncementsScreen } from './AnnouncementsScreen';
import { InboxScreen } from './InboxScreen';
import { NewAnnouncementScreen } from './NewAnnouncementScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export type NotificationParamList = {
  Inbox: undefined;
  NotificationSettings: undefined;
  /** Without `clubId` it lists the announcements of all the user's clubs. */
  Announcements: { clubId?: string };
  NewAnnouncement: { clubId: string };
};

export const NOTIFICATION_SCREENS = {
  Inbox: InboxScreen,
  NotificationSettings: NotificationSettingsScreen,
  Announcements: AnnouncementsScreen,
  NewAnnouncement: NewAnnouncementScreen,
};
