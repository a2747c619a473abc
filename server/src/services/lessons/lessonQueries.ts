import { and, desc, eq, getTableColumns, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';

import { packageTotals } from './packageTotals.js';
import type { UserContext } from '../../config/context.js';
import { clubCoaches, clubs } from '../../models/clubs.js';
import { groups } from '../../models/groups.js';
import { individualLessons, individualPackages } from '../../models/lessons.js';
import { memberships } from '../../models/memberships.js';
import { participants } from '../../models/participants.js';
import type { LessonDetails } from '../../schemas/lessons.js';
import type { PackageList } from '../../schemas/packages.js';
import { NotFoundError } from '../../utils/errors.js';
import { definePreparedQuery } from '../../utils/queries.js';
import { listLessonCharges } from '../finance/chargeQueries.js';
import { lessonNumber } from '../schedule/entryColumns.js';

type Student = Omit<PackageList, 'items'> & { address: string };

// A group member's personal price is for the group, so it does not apply to lessons.
const lessonPriceMinor: SQL<number | null> = sql`coalesce(
  case when ${memberships.groupId} is null then ${memberships.personalPriceMinor} end,
  (select min(${groups.priceMinor}) from ${groups}
    where ${and(eq(groups.clubId, clubs.id), eq(groups.groupType, 'individual'), isNull(groups.archivedAt))}))`;

const getStudentQuery = definePreparedQuery((database) =>
  database
    .select({
      participantName: participants.name,
      membershipStatus: memberships.status,
      clubName: clubs.name,
      address: clubs.address,
      timeZone: clubs.timeZone,
      currency: clubs.currency,
      isCoach: isNotNull(clubCoaches.userId).mapWith(Boolean),
      lessonPriceMinor,
    })
    .from(memberships)
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .innerJoin(clubs, eq(clubs.id, memberships.clubId))
    .leftJoin(
      clubCoaches,
      and(eq(clubCoaches.clubId, clubs.id), eq(clubCoaches.userId, sql.placeholder('userId'))),
    )
    .where(eq(memberships.id, sql.placeholder('membershipId')))
    .prepare('get_lesson_student'),
);

const getPackagesQuery = definePreparedQuery((database) => {
  const { heldCount, missedCount, plannedCount, unscheduledCount } = packageTotals;
  return database
    .select({
      ...getTableColumns(individualPackages),
      counts: { heldCount, missedCount, plannedCount, unscheduledCount },
    })
    .from(individualPackages)
    .crossJoinLateral(packageTotals)
    .where(eq(individualPackages.membershipId, sql.placeholder('membershipId')))
    .orderBy(desc(individualPackages.sequenceNumber))
    .prepare('list_membership_packages');
});

async function getStudent(
  { database, userId }: UserContext,
  membershipId: string,
): Promise<Student> {
  const [student] = await getStudentQuery(database).execute({ membershipId, userId });
  if (!student) throw new NotFoundError('membership', membershipId);
  return student;
}

/** Lists a student's packages, newest first, each with its lessons by start. */
export async function listPackages(
  context: UserContext,
  membershipId: string,
): Promise<PackageList> {
  const packages = await getPackagesQuery(context.database).execute({ membershipId });
  const lessons = await context.database
    .select()
    .from(individualLessons)
    .where(eq(individualLessons.membershipId, membershipId))
    .orderBy(individualLessons.startsAt, individualLessons.id);
  return {
    ...(await getStudent(context, membershipId)),
    items: packages.map((lessonPackage) => ({
      ...lessonPackage,
      lessons: lessons.filter(({ packageId }) => packageId === lessonPackage.id),
    })),
  };
}

export async function getLessonDetails(
  context: UserContext,
  lessonId: string,
): Promise<LessonDetails> {
  const [lesson] = await context.database
    .select({
      ...getTableColumns(individualLessons),
      lessonNumber,
      lessonCount: individualPackages.lessonCount,
    })
    .from(individualLessons)
    .innerJoin(individualPackages, eq(individualPackages.id, individualLessons.packageId))
    .where(eq(individualLessons.id, lessonId));
  if (!lesson) throw new NotFoundError('lesson', lessonId);
  const [charge = null] = await listLessonCharges(context, { lessonId });
  return { ...lesson, ...(await getStudent(context, lesson.membershipId)), charge };
}
