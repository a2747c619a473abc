import type { HttpHandler } from 'msw';

import type {
  AbsenceOverview,
  Announcement,
  AnnouncementAudienceList,
  AnnouncementPage,
  ChargeNoticeState,
  DebtReminder,
  DebtReminderList,
  InboxEntry,
  InboxPage,
  NotificationPreferences,
  PaymentNotice,
  PaymentNoticeList,
  UnreadCount,
} from '@/api/generated/api.schemas';

import { createHandler } from './handlers';

export const SAMPLE_ANNOUNCEMENT: Announcement = {
  id: 'announcement-1',
  clubId: 'club-1',
  clubName: 'Dnipro Swim School',
  groupName: 'Dolphins',
  authorName: 'Olena Koval',
  text: 'Bring fins on Monday.',
  canDelete: false,
  createdAt: '2027-03-10T10:00:00.000Z',
};

export const SAMPLE_INBOX_ENTRY: InboxEntry = {
  id: 'notification-1',
  type: 'announcement_posted',
  title: 'Announcement',
  subtitle: 'Dolphins · Dnipro Swim School',
  body: SAMPLE_ANNOUNCEMENT.text,
  target: {
    subjectId: SAMPLE_ANNOUNCEMENT.id,
    clubId: SAMPLE_ANNOUNCEMENT.clubId,
    participantId: 'participant-1',
    membershipId: 'membership-1',
    sessionId: null,
    date: null,
  },
  isRead: false,
  createdAt: SAMPLE_ANNOUNCEMENT.createdAt,
};

export const SAMPLE_PREFERENCES: NotificationPreferences = {
  schedule: true,
  payments: true,
  progress: true,
  announcements: true,
  enrollment: true,
  notices: true,
  urgentEmail: true,
};

export const SAMPLE_ABSENCE_OVERVIEW: AbsenceOverview = {
  participantName: 'Sofia Melnyk',
  clubName: 'Dnipro Swim School',
  timeZone: 'Europe/Kyiv',
  today: '2027-03-10',
  items: [],
  sessions: [
    { id: 'session-1', date: '2027-03-15', startsAt: '2027-03-15T15:00:00.000Z', noticeId: null },
  ],
};

export const SAMPLE_PAYMENT_NOTICE: PaymentNotice = {
  id: 'payment-notice-1',
  chargeId: 'charge-1',
  chargeDescription: 'Tournament fee',
  participantName: 'Sofia Melnyk',
  amountMinor: 50_000,
  excessMinor: 0,
  currency: 'UAH',
  paymentDate: '2027-03-10',
  method: 'transfer',
  status: 'pending',
};

export const SAMPLE_CHARGE_NOTICE_STATE: ChargeNoticeState = {
  isCoach: false,
  canReport: true,
  unpaidMinor: 50_000,
  currency: 'UAH',
  today: '2027-03-10',
};

export const notificationHandlers: HttpHandler[] = [
  createHandler<InboxPage>('get', '/notifications', () => ({ items: [], nextCursor: null })),
  createHandler<UnreadCount>('get', '/notifications/unread-count', () => ({ unreadCount: 0 })),
  createHandler('post', '/notifications/read', () => undefined),
  createHandler('post', '/notifications/:id/read', () => undefined),
  createHandler('put', '/me/device-token', () => undefined),
  createHandler('get', '/me/notification-preferences', () => SAMPLE_PREFERENCES),
  createHandler<DebtReminderList>('get', '/debt-reminders', () => ({ items: [] })),
  createHandler<DebtReminder>('post', '/memberships/:id/debt-reminders', () => ({
    isDeferred: false,
  })),
  createHandler<AnnouncementPage>('get', '/announcements', () => ({
    items: [SAMPLE_ANNOUNCEMENT],
    nextCursor: null,
    canPost: false,
  })),
  createHandler<AnnouncementAudienceList>('get', '/clubs/:id/announcement-audiences', () => ({
    items: [
      { groupId: null, groupName: null, studentCount: 30, reachableStudentCount: 28 },
      { groupId: 'group-1', groupName: 'Dolphins', studentCount: 12, reachableStudentCount: 12 },
    ],
  })),
  createHandler('get', '/memberships/:id/absence-notices', () => SAMPLE_ABSENCE_OVERVIEW),
  createHandler('get', '/charges/:id/payment-notice', () => SAMPLE_CHARGE_NOTICE_STATE),
  createHandler<PaymentNoticeList>('get', '/clubs/:id/payment-notices', () => ({ items: [] })),
];
