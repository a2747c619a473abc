import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { individualLessons } from '../../src/models/lessons.js';
import { createClub, createGroup, createMembership, createSession } from '../support/factories.js';
import {
  patchLesson,
  postLesson,
  readStudentCharges,
  scheduleLesson,
  sellPackage,
} from '../support/lessonFactories.js';
import { deliverNotifications } from '../support/notificationFactories.js';
import { requestAs, testServer } from '../support/testServer.js';

async function previewLessons(lessonPackage, query) {
  const response = await requestAs(lessonPackage.coach)
    .get(`/packages/${lessonPackage.id}/lesson-preview`)
    .query({ durationMin: 60, ...query })
    .expect(200);
  return response.body;
}

describe('POST /lessons', () => {
  it("charges each scheduled lesson, due on its date in the club's zone", async () => {
    const lessonPackage = await sellPackage();

    await scheduleLesson(lessonPackage, { startsAt: '2027-03-12T22:30:00Z', weekCount: 2 });

    expect(await readStudentCharges(lessonPackage)).toMatchObject([
      { amountMinor: 20_000, dueDate: '2027-03-13' },
      { amountMinor: 20_000, dueDate: '2027-03-20' },
    ]);
  });

  it('accepts a lesson before the join date', async () => {
    const membership = await createMembership({ group: null, joinDate: '2027-04-01' });

    const response = await postLesson(await sellPackage({ membership }));

    expect(response).toMatchObject({
      status: 201,
      body: { date: '2027-03-12', status: 'planned' },
    });
  });

  it.each([
    ['2027-03-22T15:00:00Z', '2027-03-29T14:00:00Z'],
    ['2027-10-25T14:00:00Z', '2027-11-01T15:00:00Z'],
  ])('keeps the wall-clock time of a series from %s', async (startsAt, expectedSecondStart) => {
    await scheduleLesson(await sellPackage(), { startsAt, weekCount: 2 });

    const lessons = await testServer.context.database
      .select()
      .from(individualLessons)
      .orderBy(individualLessons.date);
    expect(lessons[1].startsAt).toEqual(new Date(expectedSecondStart));
  });

  it('admits exactly lessonCount of 10 parallel lessons', async () => {
    const lessonPackage = await sellPackage();

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => postLesson(lessonPackage)),
    );

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(4);
    expect(responses.filter(({ body }) => body.code === 'package_lessons_exceeded')).toHaveLength(
      6,
    );
  });

  it('charges a retried series once', async () => {
    const lessonPackage = await sellPackage();
    const values = { id: randomUUID(), weekCount: 4 };
    await scheduleLesson(lessonPackage, values);

    await scheduleLesson(lessonPackage, values);

    expect(await readStudentCharges(lessonPackage)).toHaveLength(4);
  });

  it("returns 422 for the id of another club's lesson", async () => {
    const { id } = await scheduleLesson(await sellPackage());

    expect((await postLesson(await sellPackage(), { id })).status).toBe(422);
  });
});

describe('PATCH /lessons/:id', () => {
  it('cancels the charge and frees the lesson for scheduling', async () => {
    const lessonPackage = await sellPackage({ lessonCount: 1 });
    await scheduleLesson(lessonPackage, { status: 'cancelled' });

    await scheduleLesson(lessonPackage);

    expect(await readStudentCharges(lessonPackage)).toMatchObject([
      { status: 'cancelled' },
      { status: 'due' },
    ]);
  });

  it('moves the due date with the lesson', async () => {
    const lesson = await scheduleLesson(await sellPackage());

    await patchLesson(lesson, { startsAt: '2027-03-18T14:00:00Z' });

    expect(await readStudentCharges(lesson)).toMatchObject([{ dueDate: '2027-03-18' }]);
  });

  it('keeps the charge of a missed lesson', async () => {
    const lesson = await scheduleLesson(await sellPackage(), { status: 'missed' });

    expect(await readStudentCharges(lesson)).toMatchObject([{ status: 'due' }]);
  });

  it('charges a restored lesson again', async () => {
    const lesson = await scheduleLesson(await sellPackage(), { status: 'cancelled' });

    await patchLesson(lesson, { status: 'planned' });

    expect(await readStudentCharges(lesson)).toMatchObject([
      { status: 'cancelled' },
      { status: 'due', lessonId: lesson.id },
    ]);
  });

  it('does not charge a restored lesson whose charge the coach cancelled', async () => {
    const lesson = await scheduleLesson(await sellPackage());
    const [charge] = await readStudentCharges(lesson);
    await requestAs(lesson.coach).post(`/charges/${charge.id}/cancel`);
    await patchLesson(lesson, { status: 'cancelled' });

    await patchLesson(lesson, { status: 'planned' }).expect(200);

    expect(await readStudentCharges(lesson)).toMatchObject([{ status: 'cancelled' }]);
  });

  it('refuses to restore a lesson into a full package', async () => {
    const lessonPackage = await sellPackage({ lessonCount: 1 });
    const lesson = await scheduleLesson(lessonPackage, { status: 'cancelled' });
    await scheduleLesson(lessonPackage);

    expect((await patchLesson(lesson, { status: 'planned' })).body.code).toBe(
      'package_lessons_exceeded',
    );
  });

  it('refuses to mark a future lesson held', async () => {
    const lesson = await scheduleLesson(await sellPackage());

    expect((await patchLesson(lesson, { status: 'held' })).body.code).toBe('lesson_held_in_future');
  });
});

describe('GET /packages/:id/lesson-preview', () => {
  it("reports an overlap in the coach's other club, but no adjacent or cancelled session", async () => {
    const lessonPackage = await sellPackage();
    const group = await createGroup({ club: await createClub({ owner: lessonPackage.coach }) });
    await createSession(group, { date: '2027-03-12', time: '17:00' });
    await createSession(group, { date: '2027-03-12', time: '16:00', status: 'cancelled' });
    const { id } = await createSession(group, { date: '2027-03-19', time: '16:30' });

    const preview = await previewLessons(lessonPackage, {
      startsAt: '2027-03-12T14:00:00Z',
      weekCount: 2,
    });

    expect(preview).toEqual({
      lastDate: '2027-03-19',
      chargeTotalMinor: 40_000,
      conflicts: [{ id, title: 'Dolphins', startsAt: '2027-03-19T14:30:00.000Z' }],
    });
  });

  it('does not report a moved lesson as its own conflict', async () => {
    const lessonPackage = await sellPackage();
    const lesson = await scheduleLesson(lessonPackage);

    const preview = await previewLessons(lessonPackage, {
      startsAt: '2027-03-12T14:15:00Z',
      movedLessonId: lesson.id,
    });

    expect(preview.conflicts).toEqual([]);
  });
});

it('numbers a lesson among the non-cancelled ones and returns its charge', async () => {
  const lessonPackage = await sellPackage();
  await scheduleLesson(lessonPackage, { weekCount: 2, status: 'cancelled' });
  const lesson = await scheduleLesson(lessonPackage, { startsAt: '2027-03-25T14:00:00Z' });

  const response = await requestAs(lesson.membership.guardian).get(`/lessons/${lesson.id}`);

  expect(response.body).toMatchObject({
    lessonNumber: 2,
    lessonCount: 4,
    charge: { amountMinor: 20_000, status: 'due' },
  });
});

it('cancels upcoming lessons and their charges when the student leaves', async () => {
  const lesson = await scheduleLesson(await sellPackage());

  await requestAs(lesson.coach)
    .patch(`/memberships/${lesson.membershipId}`)
    .send({ status: 'left' });

  const response = await requestAs(lesson.coach).get(`/lessons/${lesson.id}`);
  expect(response.body).toMatchObject({ status: 'cancelled', charge: null });
});

it('notifies the family of a restored lesson', async () => {
  const lesson = await scheduleLesson(await sellPackage({ priceMinor: 0 }), {
    status: 'cancelled',
  });

  await patchLesson(lesson, { status: 'planned' });

  expect(await deliverNotifications()).toContainEqual(
    expect.objectContaining({ title: 'Lesson is back on' }),
  );
});
