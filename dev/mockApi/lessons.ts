import type { HttpHandler } from 'msw';

import type {
  CreateLessonInput,
  CreatePackageInput,
  IndividualPackage,
  Lesson,
  LessonDetails,
  LessonPreview,
  LessonStudentList,
  PackageList,
  PackagePreview,
  PackageWithLessons,
  UpdateLessonInput,
} from '@/api/generated/api.schemas';

import { SAMPLE_DEBT } from './finance';
import { createHandler } from './handlers';

const student = {
  participantName: 'Daryna Melnyk',
  clubName: 'English with Natalia',
  timeZone: 'Europe/Kyiv',
  currency: 'UAH',
  isCoach: true,
};

export const SAMPLE_LESSON: LessonDetails = {
  ...student,
  id: 'lesson-1',
  clubId: 'club-1',
  membershipId: 'membership-1',
  packageId: 'package-1',
  address: 'Saksahanskoho Street, 44, Kyiv',
  date: '2026-03-12',
  startsAt: '2026-03-12T14:00:00.000Z',
  originalStartsAt: null,
  durationMin: 45,
  status: 'planned',
  cancelReason: null,
  lessonNumber: 1,
  lessonCount: 4,
  charge: {
    ...SAMPLE_DEBT,
    chargeType: 'lesson',
    description: 'Lesson on 12 March',
    lessonId: 'lesson-1',
  },
};

const LESSON_PACKAGE: PackageWithLessons = {
  id: 'package-1',
  clubId: 'club-1',
  membershipId: 'membership-1',
  lessonCount: 4,
  priceMinor: 80_000,
  payMode: 'perLesson',
  cancelledAt: null,
  createdAt: '2026-03-10T10:00:00.000Z',
  counts: { heldCount: 0, missedCount: 0, plannedCount: 1, unscheduledCount: 3 },
  lessons: [SAMPLE_LESSON],
};

export const SAMPLE_PACKAGE_LIST: PackageList = {
  ...student,
  membershipStatus: 'active',
  lessonPriceMinor: 20_000,
  items: [LESSON_PACKAGE],
};

export const lessonHandlers: HttpHandler[] = [
  createHandler<LessonStudentList>('get', '/clubs/:id/lesson-students', () => ({
    ...student,
    items: [
      {
        membershipId: 'membership-1',
        participantName: student.participantName,
        groupName: null,
        scheduledUntil: SAMPLE_LESSON.startsAt,
        counts: LESSON_PACKAGE.counts,
      },
      {
        membershipId: 'membership-2',
        participantName: 'Taras Petrenko',
        groupName: 'Juniors',
        scheduledUntil: null,
        counts: { heldCount: 4, missedCount: 0, plannedCount: 0, unscheduledCount: 0 },
      },
    ],
  })),
  createHandler<PackageList>('get', '/memberships/:id/packages', () => SAMPLE_PACKAGE_LIST),
  createHandler<PackagePreview>('get', '/packages/preview', () => ({
    chargeCount: 3,
    chargeMinor: 33_333,
    totalMinor: 99_999,
  })),
  createHandler<LessonPreview>('get', '/packages/:id/lesson-preview', () => ({
    lastDate: SAMPLE_LESSON.date,
    chargeTotalMinor: 20_000,
    conflicts: [{ id: 'session-1', title: 'Juniors', startsAt: SAMPLE_LESSON.startsAt }],
  })),
  createHandler<IndividualPackage, CreatePackageInput>('post', '/packages', ({ body }) => ({
    ...LESSON_PACKAGE,
    ...body,
  })),
  createHandler<IndividualPackage>('post', '/packages/:id/cancel', () => LESSON_PACKAGE),
  createHandler<LessonDetails>('get', '/lessons/:id', () => SAMPLE_LESSON),
  createHandler<Lesson, CreateLessonInput>('post', '/lessons', ({ body }) => ({
    ...SAMPLE_LESSON,
    ...body,
  })),
  createHandler<Lesson, UpdateLessonInput>('patch', '/lessons/:id', ({ body }) => ({
    ...SAMPLE_LESSON,
    ...body,
  })),
];
