import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createMembership, createParticipant } from '../support/factories.js';
import {
  postLesson,
  readStudentCharges,
  scheduleLesson,
  sellPackage,
} from '../support/lessonFactories.js';
import { requestAs } from '../support/testServer.js';

const PAST_START = '2027-03-05T14:00:00Z';

function cancelPackage(lessonPackage) {
  return requestAs(lessonPackage.coach).post(`/packages/${lessonPackage.id}/cancel`).expect(200);
}

async function listStudents(club, query = {}) {
  const response = await requestAs(club.owner)
    .get(`/clubs/${club.id}/lesson-students`)
    .query(query)
    .expect(200);
  return response.body.items;
}

describe('POST /packages', () => {
  it('creates one charge at the full price for an upfront package', async () => {
    const lessonPackage = await sellPackage({ payMode: 'upfront' });
    await scheduleLesson(lessonPackage);

    expect(await readStudentCharges(lessonPackage)).toMatchObject([
      { chargeType: 'package', amountMinor: 80_000, dueDate: '2027-03-10' },
    ]);
  });

  it('charges once when the request is repeated in parallel', async () => {
    const values = { id: randomUUID(), membership: await createMembership(), payMode: 'upfront' };

    const [lessonPackage] = await Promise.all([sellPackage(values), sellPackage(values)]);

    expect(await readStudentCharges(lessonPackage)).toHaveLength(1);
  });

  it('returns 422 for a student who has left', async () => {
    const membership = await createMembership({ status: 'left' });

    const response = await requestAs(membership.club.owner)
      .post('/packages')
      .send({ membershipId: membership.id, lessonCount: 4, priceMinor: 100, payMode: 'upfront' });

    expect(response).toMatchObject({ status: 422, body: { code: 'package_member_left' } });
  });
});

describe('GET /packages/preview', () => {
  it.each([
    ['perLesson', 100_000, { chargeCount: 3, chargeMinor: 33_333, totalMinor: 99_999 }],
    ['perLesson', 200_000, { chargeCount: 3, chargeMinor: 66_667, totalMinor: 200_001 }],
    ['upfront', 100_000, { chargeCount: 1, chargeMinor: 100_000, totalMinor: 100_000 }],
    ['upfront', 0, { chargeCount: 0, chargeMinor: 0, totalMinor: 0 }],
  ])('calculates 3 lessons paid %s at %i', async (payMode, priceMinor, expectedPreview) => {
    const { club } = await createMembership();

    const response = await requestAs(club.owner)
      .get('/packages/preview')
      .query({ lessonCount: 3, priceMinor, payMode });

    expect(response.body).toEqual(expectedPreview);
  });
});

describe('POST /packages/:id/cancel', () => {
  it('cancels the charges of planned lessons only', async () => {
    const lessonPackage = await sellPackage();
    await scheduleLesson(lessonPackage, { startsAt: PAST_START, status: 'held' });
    await scheduleLesson(lessonPackage);

    await cancelPackage(lessonPackage);

    expect(await readStudentCharges(lessonPackage)).toMatchObject([
      { status: 'due' },
      { status: 'cancelled' },
    ]);
  });

  it.each([
    ['planned', 'cancelled'],
    ['held', 'due'],
  ])('after a %s lesson leaves the upfront charge %s', async (status, expectedStatus) => {
    const lessonPackage = await sellPackage({ payMode: 'upfront' });
    await scheduleLesson(lessonPackage, { startsAt: PAST_START, status });

    await cancelPackage(lessonPackage);

    expect(await readStudentCharges(lessonPackage)).toMatchObject([{ status: expectedStatus }]);
  });

  it('stops further scheduling', async () => {
    const lessonPackage = await sellPackage();
    await cancelPackage(lessonPackage);

    expect((await postLesson(lessonPackage)).body.code).toBe('package_cancelled');
  });
});

describe('GET /clubs/:id/lesson-students', () => {
  it('returns the latest planned start and the counts over all packages', async () => {
    const lessonPackage = await sellPackage({ lessonCount: 6 });
    await sellPackage({ membership: lessonPackage.membership });
    await scheduleLesson(lessonPackage, { startsAt: PAST_START, status: 'held' });
    await scheduleLesson(lessonPackage, { weekCount: 2 });
    await scheduleLesson(lessonPackage, { startsAt: '2027-04-01T14:00:00Z', status: 'cancelled' });

    expect(await listStudents(lessonPackage.club)).toMatchObject([
      {
        scheduledUntil: '2027-03-19T14:00:00.000Z',
        counts: { heldCount: 1, missedCount: 0, plannedCount: 2, unscheduledCount: 7 },
      },
    ]);
  });

  it('lists an individual student who has no package', async () => {
    const { club } = await createMembership({ group: null });

    expect(await listStudents(club)).toMatchObject([
      { scheduledUntil: null, counts: { unscheduledCount: 0 } },
    ]);
  });

  it.each([
    ['individual', ['Ірина']],
    ['all', ['Ірина', 'Яна']],
  ])('with scope=%s lists the group members %j', async (scope, expectedNames) => {
    const membership = await createMembership({
      participant: await createParticipant({ name: 'Ірина' }),
    });
    await createMembership({
      group: membership.group,
      participant: await createParticipant({ name: 'Яна' }),
    });
    await sellPackage({ membership });

    const students = await listStudents(membership.club, { scope });

    expect(students.map(({ participantName }) => participantName)).toEqual(expectedNames);
  });
});

it("lists a student's packages with their lessons for the family", async () => {
  const lessonPackage = await sellPackage();
  const lesson = await scheduleLesson(lessonPackage);

  const response = await requestAs(lesson.membership.guardian).get(
    `/memberships/${lesson.membershipId}/packages`,
  );

  expect(response.body).toMatchObject({
    isCoach: false,
    items: [{ counts: { plannedCount: 1, unscheduledCount: 3 }, lessons: [{ id: lesson.id }] }],
  });
});
