import { and, getTableColumns, inArray, notInArray, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { NOTIFICATION_RULES } from './notificationRules.js';
import { announcements } from '../../models/announcements.js';
import { applications } from '../../models/applications.js';
import { clubCoaches, clubs } from '../../models/clubs.js';
import { charges } from '../../models/finance.js';
import { groups } from '../../models/groups.js';
import { individualLessons } from '../../models/lessons.js';
import { absenceNotices } from '../../models/notices.js';
import {
  deletedClubs,
  notifications,
  type NotificationType,
  notificationTypeEnum,
} from '../../models/notifications.js';
import { guardians, participants } from '../../models/participants.js';
import { passes } from '../../models/passes.js';
import { progressNotes } from '../../models/progressNotes.js';
import { sessions } from '../../models/sessions.js';

/** The column of the subject row that holds a user's text, and the types that quote it. */
const SUBJECT_TEXT_SOURCES: [PgColumn, NotificationType[]][] = [
  [applications.rejectReason, ['application_rejected']],
  [sessions.cancelReason, ['session_cancelled', 'session_range_cancelled']],
  [individualLessons.cancelReason, ['lesson_cancelled', 'session_range_cancelled']],
  [charges.description, ['charge_created', 'charge_due_tomorrow', 'charge_overdue']],
  [passes.name, ['pass_visits_low', 'pass_expiring']],
  [progressNotes.text, ['progress_note_added']],
  [announcements.text, ['announcement_posted']],
  [absenceNotices.reason, ['absence_reported']],
];

/** Deleting the subject row retracts a notification of these types. */
const RETRACTABLE_TYPES: NotificationType[] = [
  'progress_note_added',
  'announcement_posted',
  'absence_reported',
];

const COACH_TYPES = notificationTypeEnum.enumValues.filter(
  (type) => NOTIFICATION_RULES[type].audience === 'coaches',
);

function selectById(column: PgColumn, id: PgColumn): SQL<string | null> {
  return sql`(select ${column} from ${column.table} where ${column.table}.id = ${id})`;
}

const subjectTextCases = SUBJECT_TEXT_SOURCES.map(
  ([column, types]) =>
    sql`case when ${inArray(notifications.type, types)}
      then ${selectById(column, notifications.subjectId)} end`,
);
const subjectText = sql<string | null>`coalesce(${sql.join(subjectTextCases, sql`, `)})`;

const hasAccess = sql`case when ${inArray(notifications.type, COACH_TYPES)}
  then exists (select from ${clubCoaches}
    where ${clubCoaches.clubId} = ${notifications.clubId}
      and ${clubCoaches.userId} = ${notifications.userId})
  else exists (select from ${guardians}
    where ${guardians.participantId} = ${notifications.participantId}
      and ${guardians.userId} = ${notifications.userId})
  end`;

const isCurrent = sql`(${notInArray(notifications.type, RETRACTABLE_TYPES)} or ${subjectText} is not null)`;

/** The recipient of the `notifications` row may still read it. */
export const isNotificationVisible = and(hasAccess, isCurrent);

/** A `notifications` row with the current names and texts. Requires a left join of `clubs`. */
export const RESOLVED_NOTIFICATION_COLUMNS = {
  ...getTableColumns(notifications),
  timeZone: clubs.timeZone,
  currency: clubs.currency,
  clubName: sql<string | null>`coalesce(${clubs.name},
    ${selectById(deletedClubs.name, notifications.subjectId)})`,
  groupName: selectById(groups.name, notifications.groupId),
  participantName: selectById(participants.name, notifications.participantId),
  subjectText,
};

type ResolvedField =
  'timeZone' | 'currency' | 'clubName' | 'groupName' | 'participantName' | 'subjectText';

export type ResolvedNotification = typeof notifications.$inferSelect &
  Record<ResolvedField, string | null>;
