import { and, inArray, ne, type SQL } from 'drizzle-orm';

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
  if (amountMinor === 0) return;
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

export async function cancelMatchingCharges(
  context: AppContext,
  condition: SQL | undefined,
): Promise<void> {
  const chargeRows = await context.database
    .select({ id: charges.id })
    .from(charges)
    .where(and(condition, ne(charges.status, 'cancelled')));
  if (chargeRows.length > 0)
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
