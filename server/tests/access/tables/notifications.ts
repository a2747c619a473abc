import { COACHES, GUARDIAN, GUARDIAN_AND_COACHES, SIGNED_IN } from '../support/actors.js';
import { targetRecord } from '../support/inputs.js';

export const NOTIFICATION_ACCESS = {
  listNotifications: [SIGNED_IN],
  getUnreadCount: [SIGNED_IN],
  markAllNotificationsRead: [SIGNED_IN],
  markNotificationRead: [GUARDIAN, targetRecord('notification')],
  getNotificationPreferences: [SIGNED_IN],
  updateNotificationPreferences: [SIGNED_IN, () => ({ body: { payments: false } })],
  registerDeviceToken: [SIGNED_IN, () => ({ body: { value: 'device-token', platform: 'ios' } })],

  listDebtReminders: [SIGNED_IN],
  sendDebtReminder: [COACHES, targetRecord('membership')],

  listAnnouncements: [SIGNED_IN, ({ club }) => ({ query: { clubId: club.id } })],
  createAnnouncement: [
    COACHES,
    ({ club, group }) => ({ body: { clubId: club.id, groupId: group.id, text: 'Bring a towel' } }),
  ],
  deleteAnnouncement: [COACHES, targetRecord('announcement')],
  listAnnouncementAudiences: [COACHES, targetRecord('club')],

  getAbsenceOverview: [
    GUARDIAN_AND_COACHES,
    ({ membership, futureSession }) => ({
      params: { id: membership.id },
      query: { sessionId: futureSession.id },
    }),
  ],
  'createAbsenceNotice for a session': [
    GUARDIAN,
    ({ membership, futureSession }) => ({
      body: { membershipId: membership.id, sessionId: futureSession.id },
    }),
  ],
  'createAbsenceNotice for a date range': [
    GUARDIAN,
    ({ membership }) => ({
      body: { membershipId: membership.id, startDate: '2027-03-11', endDate: '2027-03-14' },
    }),
  ],
  withdrawAbsenceNotice: [GUARDIAN, targetRecord('absenceNotice')],
};
