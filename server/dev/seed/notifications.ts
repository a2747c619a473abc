import { and, desc, eq, gt, inArray, isNull, lte, notInArray } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { createActorContext } from './actors.js';
import { getSeedGroup, getSeedMembership } from './lookups.js';
import type { SeedContext, SeedData } from './types.js';
import { applications } from '../../src/models/applications.js';
import { charges } from '../../src/models/finance.js';
import { membershipPeriods, memberships } from '../../src/models/memberships.js';
import { absenceNotices } from '../../src/models/notices.js';
import {
  inboxEntries,
  notificationDeliveries,
  notifications,
} from '../../src/models/notifications.js';
import { guardians } from '../../src/models/participants.js';
import { sessions } from '../../src/models/sessions.js';
import { createAnnouncement } from '../../src/services/announcements/announcements.js';
import { isNoticeForSession, isPeriodOnSheet } from '../../src/services/conditions.js';
import { createAbsenceNotice } from '../../src/services/notices/absenceNotices.js';
import { createPaymentNotice } from '../../src/services/notices/paymentNotices.js';
import { deferToDaytime } from '../../src/services/notifications/daytime.js';
import { publishEvents } from '../../src/services/notifications/publishEvents.js';
import { addDays, convertToInstant, DEFAULT_TIME_ZONE } from '../../src/utils/dates.js';
import { getSingleRow } from '../../src/utils/queries.js';

const UNREAD_DAY_COUNT = 2;

function getPastInstant({ today }: SeedContext, daysAgo: number, time: string): Date {
  return convertToInstant(addDays(today, -daysAgo), time, DEFAULT_TIME_ZONE);
}

async function postAnnouncements(
  context: SeedContext,
  { accounts, clubs }: SeedData,
): Promise<void> {
  const { danceStudio, swimSchool, tutorClub } = clubs;
  const posts = [
    {
      daysAgo: 12,
      time: '11:20',
      club: danceStudio,
      text: 'Головний вхід зачинено на ремонт. Заходьте з двору, сині двері ліворуч від арки.',
    },
    {
      daysAgo: 8,
      time: '16:05',
      club: tutorClub,
      text: 'Нові робочі зошити вже приїхали. Видам на найближчому уроці, купувати нічого не потрібно.',
    },
    {
      daysAgo: 6,
      time: '09:40',
      club: swimSchool,
      text: 'До кінця місяця принесіть, будь ласка, нову довідку від педіатра: без неї басейн не допускає до занять.',
    },
    {
      daysAgo: 4,
      time: '19:15',
      club: danceStudio,
      authorId: accounts.coach.id,
      groupId: getSeedGroup(danceStudio, 'Юніори').id,
      text: 'Починаємо ставити новий номер. На заняття беріть наколінники й пляшку води.',
    },
    {
      daysAgo: 1,
      time: '18:30',
      club: danceStudio,
      text: 'Звітний концерт — в останню суботу наступного місяця о 16:00! Збір учасників о 14:30, форма: чорний низ і біла футболка студії. Запрошуйте рідних, вхід вільний.',
    },
  ];
  for (const { daysAgo, time, club, authorId = club.ownerUserId, groupId, text } of posts) {
    context.clock.setNow(getPastInstant(context, daysAgo, time));
    await createAnnouncement(createActorContext(context, authorId), {
      clubId: club.id,
      groupId,
      text,
    });
  }
}

async function publishPendingApplications(context: SeedContext): Promise<void> {
  const rows = await context.database
    .select()
    .from(applications)
    .where(eq(applications.status, 'pending'));
  for (const { id, createdAt } of rows) {
    context.clock.setNow(createdAt);
    await publishEvents(context, [{ type: 'application_received', applicationId: id }]);
  }
}

async function reportTutorAbsence(context: SeedContext, seed: SeedData): Promise<void> {
  const membership = getSeedMembership(seed, seed.clubs.tutorClub, seed.sofia);
  context.clock.setNow(getPastInstant(context, 1, '12:45'));
  await createAbsenceNotice(createActorContext(context, seed.accounts.parent.id), {
    membershipId: membership.id,
    startDate: addDays(context.today, 21),
    endDate: addDays(context.today, 23),
    reason: 'Шкільна олімпіада',
  });
}

async function reportAbsence(
  context: SeedContext,
  clubId: string,
  excludedUserIds: string[],
): Promise<void> {
  const { userId, ...ids } = getSingleRow(
    await context.database
      .select({ userId: guardians.userId, membershipId: memberships.id, sessionId: sessions.id })
      .from(sessions)
      .innerJoin(membershipPeriods, isPeriodOnSheet)
      .innerJoin(memberships, eq(memberships.id, membershipPeriods.membershipId))
      .innerJoin(guardians, eq(guardians.participantId, memberships.participantId))
      .leftJoin(
        absenceNotices,
        and(eq(absenceNotices.membershipId, memberships.id), isNoticeForSession),
      )
      .where(
        and(
          eq(sessions.clubId, clubId),
          eq(sessions.status, 'planned'),
          gt(sessions.startsAt, context.clock.getNow()),
          notInArray(guardians.userId, excludedUserIds),
          isNull(absenceNotices.id),
        ),
      )
      .orderBy(sessions.startsAt)
      .limit(1),
  );
  await createAbsenceNotice(createActorContext(context, userId), { ...ids, reason: 'Застуда' });
}

async function reportPayment(
  context: SeedContext,
  clubId: string,
  excludedUserIds: string[],
): Promise<void> {
  const { userId, charge } = getSingleRow(
    await context.database
      .select({ userId: guardians.userId, charge: charges })
      .from(charges)
      .innerJoin(memberships, eq(memberships.id, charges.membershipId))
      .innerJoin(guardians, eq(guardians.participantId, memberships.participantId))
      .where(
        and(
          eq(charges.clubId, clubId),
          eq(charges.status, 'due'),
          notInArray(guardians.userId, excludedUserIds),
        ),
      )
      .orderBy(desc(charges.amountMinor), desc(charges.dueDate))
      .limit(1),
  );
  await createPaymentNotice(createActorContext(context, userId), {
    chargeId: charge.id,
    amountMinor: charge.amountMinor - charge.paidMinor,
    paymentDate: context.today,
    method: 'transfer',
  });
}

/** Of all that the seed has queued, delivers each user's latest notification of each type. */
async function fillInboxes(context: SeedContext, userIds: string[]): Promise<void> {
  const { database, clock } = context;
  const { id, userId, type, createdAt } = notifications;
  const rows = await database
    .selectDistinctOn([userId, type], { notificationId: id, userId, createdAt })
    .from(notifications)
    .where(and(inArray(userId, userIds), lte(createdAt, clock.getNow())))
    .orderBy(userId, type, desc(createdAt));
  const entries = rows.map((row) => {
    const daytime = deferToDaytime(row.createdAt, DEFAULT_TIME_ZONE);
    return daytime < clock.getNow() ? { ...row, createdAt: daytime } : row;
  });
  const deliveredIds = entries.map((entry) => entry.notificationId);
  await database.delete(notificationDeliveries);
  await database.delete(notifications).where(notInArray(id, deliveredIds));

  const readUntil = getPastInstant(context, UNREAD_DAY_COUNT, '00:00');
  await database.insert(inboxEntries).values(
    sortBy(entries, ['createdAt']).map((entry) => ({
      ...entry,
      isRead: entry.createdAt < readUntil,
    })),
  );
}

export async function seedNotifications(context: SeedContext, seed: SeedData): Promise<void> {
  const now = context.clock.getNow();
  const accountIds = Object.values(seed.accounts).map((account) => account.id);
  await postAnnouncements(context, seed);
  await publishPendingApplications(context);
  await reportTutorAbsence(context, seed);
  context.clock.setNow(now);
  await reportAbsence(context, seed.clubs.danceStudio.id, accountIds);
  await reportPayment(context, seed.clubs.danceStudio.id, accountIds);
  await fillInboxes(context, accountIds);
}
