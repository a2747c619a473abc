import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';

import type { AppContext, UserContext } from '../../config/context.js';
import { charges } from '../../models/finance.js';
import type { IndividualLessonRow, IndividualPackageRow } from '../../models/lessons.js';
import type { PackagePreview, PackageTerms } from '../../schemas/packages.js';
import { addCharges, cancelCharges } from '../finance/ledger.js';

/** The charge for scheduling one lesson: zero unless the package is paid per lesson. */
export function calculateLessonCharge({ payMode, priceMinor, lessonCount }: PackageTerms): number {
  return payMode === 'perLesson' ? Math.round(priceMinor / lessonCount) : 0;
}

export function previewPackageCharges(terms: PackageTerms): PackagePreview {
  const isUpfront = terms.payMode === 'upfront';
  const chargeMinor = isUpfront ? terms.priceMinor : calculateLessonCharge(terms);
  const chargeCount = isUpfront ? 1 : terms.lessonCount;
  return {
    chargeCount: chargeMinor > 0 ? chargeCount : 0,
    chargeMinor,
    totalMinor: chargeMinor * chargeCount,
  };
}

export async function addLessonCharges(
  context: UserContext,
  lessonPackage: IndividualPackageRow,
  lessons: IndividualLessonRow[],
): Promise<void> {
  const amountMinor = calculateLessonCharge(lessonPackage);
  await addCharges(
    context,
    lessons.map(({ id, clubId, membershipId, packageId, date }) => ({
      chargeType: 'lesson',
      clubId,
      membershipId,
      packageId,
      lessonId: id,
      amountMinor,
      dueDate: date,
      createdBy: context.userId,
    })),
  );
}

/** Charges a restored lesson again, unless a coach has waived its charge. */
export async function restoreLessonCharge(
  context: UserContext,
  lessonPackage: IndividualPackageRow,
  lesson: IndividualLessonRow,
): Promise<void> {
  const waivedCount = await context.database.$count(
    charges,
    and(eq(charges.lessonId, lesson.id), eq(charges.isWaived, true)),
  );
  if (waivedCount === 0) await addLessonCharges(context, lessonPackage, [lesson]);
}

export async function cancelMatchingCharges(
  context: AppContext,
  condition: SQL | undefined,
): Promise<void> {
  const chargeRows = await context.database
    .select({ id: charges.id })
    .from(charges)
    .where(and(condition, ne(charges.status, 'cancelled')));
  await cancelCharges(
    context,
    chargeRows.map(({ id }) => id),
  );
}

export function cancelLessonCharges(
  context: AppContext,
  lessons: IndividualLessonRow[],
): Promise<void> {
  return cancelMatchingCharges(
    context,
    inArray(
      charges.lessonId,
      lessons.map(({ id }) => id),
    ),
  );
}
