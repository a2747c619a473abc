import { not, sql } from 'drizzle-orm';

import { applications } from '../../models/applications.js';
import { paymentNotices } from '../../models/notices.js';
import { inboxEntries, notifications } from '../../models/notifications.js';

const isApplicationPending = sql`exists (select from ${applications}
  where ${applications.id} = ${notifications.subjectId} and ${applications.status} = 'pending')`;

// The subject is the charge, so `createdAt` excludes a later notice for the same charge.
const isPaymentNoticePending = sql`exists (select from ${paymentNotices}
  where ${paymentNotices.chargeId} = ${notifications.subjectId}
    and ${paymentNotices.status} = 'pending'
    and ${paymentNotices.createdAt} <= ${notifications.createdAt})`;

/**
 * An entry that asks for a decision counts as read once its subject is decided or withdrawn.
 * Requires a join of `inboxEntries` and `notifications`.
 */
export const isEntryUnread = sql`(${not(inboxEntries.isRead)} and case ${notifications.type}
  when 'application_received' then ${isApplicationPending}
  when 'payment_reported' then ${isPaymentNoticePending}
  else true end)`;
