import { memberships } from '../../../models/memberships.js';
import type { NotificationValues } from '../../../models/notifications.js';

/** A notification without its recipient. Of the drafts with one `subjectId`, a user gets the first. */
export interface NotificationDraft {
  subjectId: string;
  clubId: string;
  groupId?: string | null;
  participantId?: string;
  membershipId?: string | null;
  values?: NotificationValues;
}

export const MEMBERSHIP_DRAFT_COLUMNS = {
  clubId: memberships.clubId,
  participantId: memberships.participantId,
  membershipId: memberships.id,
};
