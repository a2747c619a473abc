import { eq, inArray } from 'drizzle-orm';
import { compact, groupBy, uniq, uniqBy } from 'es-toolkit';

import type { NotificationDraft } from './drafts/draft.js';
import type { NotificationRule } from './notificationRules.js';
import { DEFAULT_PREFERENCES } from './preferences.js';
import type { Database } from '../../config/database.js';
import { clubCoaches } from '../../models/clubs.js';
import { type DeliveryChannel, notificationPreferences } from '../../models/notifications.js';
import { guardians } from '../../models/participants.js';
import { users } from '../../models/users.js';
import type { NotificationPreferences } from '../../schemas/notifications.js';

interface Recipient {
  /** The club that the user coaches at, or the participant that the user is a guardian of. */
  scopeId: string;
  userId: string;
  channels: DeliveryChannel[];
}

export type AddressedDraft = NotificationDraft & Omit<Recipient, 'scopeId'>;

function selectChannels(
  rule: NotificationRule,
  preferences: NotificationPreferences,
  isEmailVerified: boolean,
): DeliveryChannel[] {
  const channels: DeliveryChannel[] = [];
  if (!rule.preference || preferences[rule.preference]) channels.push('push');
  if (rule.isUrgent && preferences.urgentEmail && isEmailVerified) channels.push('email');
  return channels;
}

/** `scopeIds` are club ids for the `coaches` audience, and participant ids otherwise. */
export async function listRecipients(
  database: Database,
  rule: NotificationRule,
  scopeIds: string[],
): Promise<Recipient[]> {
  const link =
    rule.audience === 'coaches'
      ? { scopeId: clubCoaches.clubId, userId: clubCoaches.userId }
      : { scopeId: guardians.participantId, userId: guardians.userId };
  const rows = await database
    .select({
      ...link,
      emailVerifiedAt: users.emailVerifiedAt,
      preferences: notificationPreferences,
    })
    .from(link.userId.table)
    .innerJoin(users, eq(users.id, link.userId))
    .leftJoin(notificationPreferences, eq(notificationPreferences.userId, users.id))
    .where(inArray(link.scopeId, scopeIds))
    // Skips a concurrently deleted user, whose foreign key would fail the caller's transaction.
    .for('key share', { of: users });
  return rows.map(({ scopeId, userId, emailVerifiedAt, preferences }) => ({
    scopeId,
    userId,
    channels: selectChannels(rule, preferences ?? DEFAULT_PREFERENCES, emailVerifiedAt !== null),
  }));
}

/** Returns one draft per subject and user, for the users who have a channel enabled. */
export async function addressDrafts(
  database: Database,
  rule: NotificationRule,
  drafts: NotificationDraft[],
): Promise<AddressedDraft[]> {
  if (drafts.length === 0) return [];
  const scopeKey = rule.audience === 'coaches' ? 'clubId' : 'participantId';
  const scopeIds = uniq(compact(drafts.map((draft) => draft[scopeKey])));
  const recipients = await listRecipients(database, rule, scopeIds);
  const recipientsByScope = groupBy(
    recipients.filter((recipient) => recipient.channels.length > 0),
    (recipient) => recipient.scopeId,
  );
  const addressedDrafts = drafts.flatMap((draft) => {
    const scopeId = draft[scopeKey];
    const draftRecipients = (scopeId && recipientsByScope[scopeId]) || [];
    return draftRecipients.map(({ userId, channels }) => ({ ...draft, userId, channels }));
  });
  return uniqBy(addressedDrafts, (draft) => `${draft.subjectId}:${draft.userId}`);
}
