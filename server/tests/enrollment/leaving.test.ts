import { describe, expect, it } from 'vitest';

import { charges } from '../../src/models/finance.js';
import { individualLessons } from '../../src/models/lessons.js';
import { createCharge, createMembership } from '../support/factories.js';
import { scheduleLesson, sellPackage } from '../support/lessonFactories.js';
import { listRows } from '../support/tables.js';
import { requestAs } from '../support/testServer.js';

function leaveClub({ id, guardian }) {
  return requestAs(guardian).patch(`/memberships/${id}`).send({ status: 'left' }).expect(200);
}

async function createMemberWithLesson(startsAt) {
  const lesson = await scheduleLesson(await sellPackage({ payMode: 'perLesson' }), { startsAt });
  return lesson.membership;
}

async function createMemberWithFirstCharge(joinDate) {
  const membership = await createMembership({ joinDate });
  await createCharge(membership, { chargeType: 'monthly', billingMonth: '2027-03-01' });
  return membership;
}

describe('the charges and lessons of a member who leaves', () => {
  it('cancels a future lesson and its charge', async () => {
    await leaveClub(await createMemberWithLesson('2027-03-12T14:00:00Z'));

    expect(await listRows(individualLessons)).toMatchObject([{ status: 'cancelled' }]);
    expect(await listRows(charges)).toMatchObject([{ status: 'cancelled' }]);
  });

  it('keeps the debt for a past lesson that the coach has not marked', async () => {
    await leaveClub(await createMemberWithLesson('2027-03-08T14:00:00Z'));

    expect(await listRows(individualLessons)).toMatchObject([{ status: 'planned' }]);
    expect(await listRows(charges)).toMatchObject([{ status: 'due' }]);
  });

  it('cancels the first charge before the join date', async () => {
    await leaveClub(await createMemberWithFirstCharge('2027-03-11'));

    expect(await listRows(charges)).toMatchObject([{ status: 'cancelled' }]);
  });

  it('keeps the first charge from the join date on', async () => {
    await leaveClub(await createMemberWithFirstCharge('2027-03-10'));

    expect(await listRows(charges)).toMatchObject([{ status: 'due' }]);
  });
});
