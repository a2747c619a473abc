import { z } from 'zod';

import { type familyDateRangeQuerySchema, idSchema, instantSchema } from './common.js';
import {
  attendanceMarkSchema,
  coachRoleSchema,
  lessonStatusSchema,
  sessionStatusSchema,
} from './enums.js';
import { scheduleEntryShape, sessionCountsSchema } from './sessions.js';

const clubSessionEntrySchema = z
  .object({
    entryType: z.literal('session'),
    ...scheduleEntryShape,
    status: sessionStatusSchema,
    groupId: z.string(),
    groupName: z.string(),
    counts: sessionCountsSchema,
  })
  .meta({ id: 'ClubSessionEntry' });

const clubLessonEntrySchema = z
  .object({
    entryType: z.literal('lesson'),
    ...scheduleEntryShape,
    status: lessonStatusSchema,
    participantName: z.string(),
    isAbsenceReported: z.boolean(),
    lessonNumber: z.int().describe("The position among the package's non-cancelled lessons"),
    lessonCount: z.int(),
  })
  .meta({ id: 'ClubLessonEntry' });

const clubEntrySchema = z
  .discriminatedUnion('entryType', [clubSessionEntrySchema, clubLessonEntrySchema])
  .meta({ id: 'ClubEntry' });
export type ClubEntry = z.infer<typeof clubEntrySchema>;

export const clubScheduleSchema = z
  .object({
    clubName: z.string(),
    timeZone: z.string(),
    groups: z.array(z.object({ id: z.string(), name: z.string() }).meta({ id: 'ScheduleGroup' })),
    items: z.array(clubEntrySchema),
  })
  .meta({ id: 'ClubSchedule' });
export type ClubSchedule = z.infer<typeof clubScheduleSchema>;

export const dashboardQuerySchema = z.object({
  clubId: idSchema.optional().describe("Ignored unless it is one of the caller's clubs"),
});

const dashboardClubSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    role: coachRoleSchema,
    published: z.boolean(),
    timeZone: z.string(),
    currency: z.string(),
  })
  .meta({ id: 'DashboardClub' });
export type DashboardClub = z.infer<typeof dashboardClubSchema>;

const dashboardOverviewSchema = z
  .object({
    club: dashboardClubSchema,
    pendingApplicationCount: z.int(),
    pendingPaymentNoticeCount: z.int(),
    studentCount: z.int(),
    debtMinor: z.int(),
    entries: z.array(clubEntrySchema).describe('Today and the next day that has a planned entry'),
    unmarkedEntries: z
      .array(clubEntrySchema)
      .describe('Still planned in the last 14 days, latest first'),
  })
  .meta({ id: 'DashboardOverview' });
export type DashboardOverview = z.infer<typeof dashboardOverviewSchema>;

export const dashboardSchema = z
  .object({ clubs: z.array(dashboardClubSchema), overview: dashboardOverviewSchema.nullable() })
  .meta({ id: 'Dashboard' });
export type Dashboard = z.infer<typeof dashboardSchema>;

export type FamilyScheduleQuery = z.infer<typeof familyDateRangeQuerySchema>;

const familyEntrySchema = z
  .object({
    entryType: z.enum(['session', 'lesson']),
    ...scheduleEntryShape,
    status: lessonStatusSchema,
    timeZone: z.string(),
    clubName: z.string(),
    address: z.string(),
    groupName: z.string().nullable().describe('Null for a lesson'),
    membershipId: z.string(),
    participantName: z.string(),
    mark: attendanceMarkSchema.nullable(),
    isAbsenceReported: z.boolean(),
    hasOneVisitLeft: z.boolean(),
  })
  .meta({ id: 'FamilyEntry' });
export type FamilyEntry = z.infer<typeof familyEntrySchema>;

export const familyScheduleSchema = z
  .object({
    items: z.array(familyEntrySchema),
    nextEntry: z
      .object({
        date: z.string(),
        startsAt: instantSchema,
        timeZone: z.string(),
        groupName: z.string().nullable(),
      })
      .meta({ id: 'NextFamilyEntry' })
      .nullable(),
    membershipCount: z.int(),
    pendingApplicationCount: z.int(),
  })
  .meta({ id: 'FamilySchedule' });
export type FamilySchedule = z.infer<typeof familyScheduleSchema>;
