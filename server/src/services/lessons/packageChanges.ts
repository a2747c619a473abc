import { randomUUID } from 'node:crypto';

import { and, eq, ne } from 'drizzle-orm';

import { cancelMatchingLessons, publishLessonCancellations } from './lessonCancellation.js';
import { cancelMatchingCharges } from './lessonCharges.js';
import { type AppContext, runInTransaction, type UserContext } from '../../config/context.js';
import { charges } from '../../models/finance.js';
import {
  individualLessons,
  type IndividualPackageRow,
  individualPackages,
} from '../../models/lessons.js';
import type { MembershipRow } from '../../models/memberships.js';
import type { CreatePackageInput, IndividualPackage } from '../../schemas/packages.js';
import { NotFoundError, RuleError } from '../../utils/errors.js';
import { createIdInUseError } from '../clientIds.js';
import { getClubSettings } from '../clubSettings.js';
import { addCharges } from '../finance/ledger.js';
import { lockMembership } from '../locks.js';

interface LockedPackage extends IndividualPackageRow {
  membership: MembershipRow;
}

export async function getPackage(
  { database }: AppContext,
  packageId: string,
): Promise<IndividualPackageRow> {
  const [lessonPackage] = await database
    .select()
    .from(individualPackages)
    .where(eq(individualPackages.id, packageId));
  if (!lessonPackage) throw new NotFoundError('package', packageId);
  return lessonPackage;
}

/** Locks the package's membership, then reads the package again under that lock. */
export async function lockPackage(context: AppContext, packageId: string): Promise<LockedPackage> {
  const { membershipId } = await getPackage(context, packageId);
  const membership = await lockMembership(context, membershipId);
  return { ...(await getPackage(context, packageId)), membership };
}

function countUsedLessons({ database }: AppContext, packageId: string): Promise<number> {
  return database.$count(
    individualLessons,
    and(eq(individualLessons.packageId, packageId), ne(individualLessons.status, 'cancelled')),
  );
}

function assertMemberHasNotLeft(membership: MembershipRow): void {
  if (membership.status === 'left')
    throw new RuleError('package_member_left', `membershipId=${membership.id} has status=left`);
}

export async function assertPackageAcceptsLessons(
  context: AppContext,
  lessonPackage: LockedPackage,
  addedCount: number,
): Promise<void> {
  const { id, lessonCount, cancelledAt, membership } = lessonPackage;
  assertMemberHasNotLeft(membership);
  if (cancelledAt) throw new RuleError('package_cancelled', `packageId=${id} is cancelled`);
  const usedCount = await countUsedLessons(context, id);
  if (usedCount + addedCount > lessonCount) {
    throw new RuleError(
      'package_lessons_exceeded',
      `packageId=${id} has lessonCount=${lessonCount}, usedCount=${usedCount}; addedCount=${addedCount}`,
    );
  }
}

/** Repeating an `id` returns the first result. */
export function createPackage(
  userContext: UserContext,
  { id = randomUUID(), ...input }: CreatePackageInput,
): Promise<IndividualPackage> {
  return runInTransaction(userContext, async (context) => {
    const { database, clock, userId } = context;
    const membership = await lockMembership(context, input.membershipId);
    const [repeatedPackage] = await database
      .select()
      .from(individualPackages)
      .where(
        and(eq(individualPackages.id, id), eq(individualPackages.membershipId, membership.id)),
      );
    if (repeatedPackage) return repeatedPackage;
    assertMemberHasNotLeft(membership);

    const sharedValues = {
      clubId: membership.clubId,
      membershipId: membership.id,
      createdBy: userId,
    };
    const [lessonPackage] = await database
      .insert(individualPackages)
      .values({ ...input, ...sharedValues, id, createdAt: clock.getNow() })
      .onConflictDoNothing()
      .returning();
    if (!lessonPackage) throw createIdInUseError(id);

    if (input.payMode === 'upfront') {
      const { today } = await getClubSettings(context, membership.clubId);
      await addCharges(context, [
        {
          ...sharedValues,
          chargeType: 'package',
          packageId: id,
          amountMinor: input.priceMinor,
          dueDate: today,
        },
      ]);
    }
    return lessonPackage;
  });
}

/** Cancels the planned lessons. An upfront charge is cancelled only if no lesson was held or missed. */
export function cancelPackage(
  appContext: AppContext,
  packageId: string,
): Promise<IndividualPackage> {
  return runInTransaction(appContext, async (context) => {
    const lessonPackage = await lockPackage(context, packageId);
    if (lessonPackage.cancelledAt) return lessonPackage;

    const cancelledAt = context.clock.getNow();
    await context.database
      .update(individualPackages)
      .set({ cancelledAt })
      .where(eq(individualPackages.id, packageId));
    const lessons = await cancelMatchingLessons(
      context,
      eq(individualLessons.packageId, packageId),
    );
    if ((await countUsedLessons(context, packageId)) === 0) {
      await cancelMatchingCharges(context, eq(charges.packageId, packageId));
    }
    await publishLessonCancellations(context, lessons);
    return { ...lessonPackage, cancelledAt };
  });
}
