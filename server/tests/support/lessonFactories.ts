import { eq } from 'drizzle-orm';

import { createMembership } from './factories.js';
import { requestAs, testServer } from './testServer.js';
import { charges } from '../../src/models/finance.js';

// These factories go through the API as the club's owner, so that the charges exist too.

export async function sellPackage({ membership, ...values } = {}) {
  membership ??= await createMembership({ group: null });
  const { club } = membership;
  const { body } = await requestAs(club.owner)
    .post('/packages')
    .send({
      membershipId: membership.id,
      lessonCount: 4,
      priceMinor: 80_000,
      payMode: 'perLesson',
      ...values,
    })
    .expect(201);
  return { ...body, membership, club, coach: club.owner };
}

export function postLesson(lessonPackage, values = {}) {
  return requestAs(lessonPackage.coach)
    .post('/lessons')
    .send({ packageId: lessonPackage.id, startsAt: '2027-03-12T14:00:00Z', ...values });
}

export function patchLesson(lesson, values) {
  return requestAs(lesson.coach).patch(`/lessons/${lesson.id}`).send(values);
}

export async function scheduleLesson(lessonPackage, { status, ...values } = {}) {
  const { body } = await postLesson(lessonPackage, values).expect(201);
  const lesson = { ...body, coach: lessonPackage.coach, membership: lessonPackage.membership };
  if (status) await patchLesson(lesson, { status }).expect(200);
  return lesson;
}

export function readStudentCharges({ membership }) {
  return testServer.context.database
    .select()
    .from(charges)
    .where(eq(charges.membershipId, membership.id))
    .orderBy(charges.sequenceNumber);
}
