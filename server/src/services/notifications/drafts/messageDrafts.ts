import { eq, inArray } from 'drizzle-orm';

import { MEMBERSHIP_DRAFT_COLUMNS, type NotificationDraft } from './draft.js';
import type { Database } from '../../../config/database.js';
import { announcements } from '../../../models/announcements.js';
import { memberships } from '../../../models/memberships.js';
import { absenceNotices } from '../../../models/notices.js';
import { progressNotes } from '../../../models/progressNotes.js';
import { sessions } from '../../../models/sessions.js';
import { isMembershipInAudience } from '../../announcements/audiences.js';
import { ABSENCE_DATE_COLUMNS } from '../../notices/absenceOverview.js';

export function loadProgressNoteDrafts(
  database: Database,
  events: { progressNoteId: string }[],
): Promise<NotificationDraft[]> {
  const noteIds = events.map((event) => event.progressNoteId);
  return database
    .select({ ...MEMBERSHIP_DRAFT_COLUMNS, subjectId: progressNotes.id })
    .from(progressNotes)
    .innerJoin(memberships, eq(memberships.id, progressNotes.membershipId))
    .where(inArray(progressNotes.id, noteIds));
}

export function loadAnnouncementDrafts(
  database: Database,
  events: { announcementId: string }[],
): Promise<NotificationDraft[]> {
  const announcementIds = events.map((event) => event.announcementId);
  return database
    .select({
      ...MEMBERSHIP_DRAFT_COLUMNS,
      subjectId: announcements.id,
      groupId: announcements.groupId,
    })
    .from(announcements)
    .innerJoin(memberships, isMembershipInAudience)
    .where(inArray(announcements.id, announcementIds));
}

export function loadAbsenceNoticeDrafts(
  database: Database,
  events: { absenceNoticeId: string }[],
): Promise<NotificationDraft[]> {
  const noticeIds = events.map((event) => event.absenceNoticeId);
  return database
    .select({
      ...MEMBERSHIP_DRAFT_COLUMNS,
      subjectId: absenceNotices.id,
      groupId: memberships.groupId,
      values: {
        date: ABSENCE_DATE_COLUMNS.startDate,
        endDate: ABSENCE_DATE_COLUMNS.endDate,
        sessionId: absenceNotices.sessionId,
      },
    })
    .from(absenceNotices)
    .innerJoin(memberships, eq(memberships.id, absenceNotices.membershipId))
    .leftJoin(sessions, eq(sessions.id, absenceNotices.sessionId))
    .where(inArray(absenceNotices.id, noticeIds));
}
