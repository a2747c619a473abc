import { defineCoachPolicy } from './clubs.js';
import { requireMembershipRowAccess } from './memberships.js';
import { announcements } from '../models/announcements.js';
import { paymentNotices } from '../models/notices.js';
import { ForbiddenError } from '../utils/errors.js';

export const requireAnnouncementCoach = defineCoachPolicy(announcements);
export const requirePaymentNoticeCoach = defineCoachPolicy(paymentNotices);

/** Admits only the guardians of the membership that a row belongs to. */
export async function requireMembershipRowGuardian(
  ...[context, columns, id]: Parameters<typeof requireMembershipRowAccess>
): Promise<void> {
  const { isGuardian } = await requireMembershipRowAccess(context, columns, id);
  if (!isGuardian)
    throw new ForbiddenError(`userId=${context.userId} is not a guardian for id=${id}`);
}
