import { describe, expect, it } from 'vitest';

import { applications } from '../../src/models/applications.js';
import { charges } from '../../src/models/finance.js';
import { memberships } from '../../src/models/memberships.js';
import { passes } from '../../src/models/passes.js';
import { monthlyChargeJob } from '../../src/workers/monthlyChargeJob.js';
import { insertMark } from '../support/attendanceFactories.js';
import { createApplication, listPeriods, patchMembership } from '../support/enrollmentFactories.js';
import {
  createCharge,
  createGroup,
  createMembership,
  createPass,
  createSession,
} from '../support/factories.js';
import { getFinance } from '../support/financeFactories.js';
import { listRows } from '../support/tables.js';
import { requestAs, testServer } from '../support/testServer.js';

function setToday(date) {
  testServer.context.clock.setNow(`${date}T10:00:00Z`);
}

describe('the history of a membership', () => {
  it('starts a new period on the date of the club', async () => {
    const membership = await createMembership();
    testServer.context.clock.setNow('2027-03-10T22:30:00Z');

    await patchMembership(membership, { status: 'paused' });

    expect(await listPeriods(membership)).toMatchObject([
      { status: 'active', startDate: '2027-01-01', endDate: '2027-03-11' },
      { status: 'paused', startDate: '2027-03-11', endDate: null },
    ]);
  });

  it('is unchanged by a pause and a resume on the same day', async () => {
    const membership = await createMembership();
    await patchMembership(membership, { status: 'paused' }).expect(200);

    await patchMembership(membership, { status: 'active' });

    expect(await listPeriods(membership)).toMatchObject([
      { status: 'active', startDate: '2027-01-01', endDate: null },
    ]);
  });

  it('applies a change from a join date in the future', async () => {
    const membership = await createMembership({ joinDate: '2027-04-01' });
    const group = await createGroup({ club: membership.club });

    await patchMembership(membership, { groupId: group.id });

    expect(await listPeriods(membership)).toMatchObject([
      { groupId: group.id, startDate: '2027-04-01', endDate: null },
    ]);
  });

  it('applies a change from tomorrow when the student has a mark today', async () => {
    const membership = await createMembership();
    const session = await createSession(membership.group);
    await insertMark(session, membership, 'present');

    const { body } = await patchMembership(membership, { status: 'left' });

    expect(body).toMatchObject({ status: 'left', periodStartDate: '2027-03-11' });
  });

  it.each(['paused', 'left'])('stops monthly charges once it is %s', async (status) => {
    const membership = await createMembership({ joinDate: '2027-03-05' });
    await patchMembership(membership, { status });
    setToday('2027-04-01');

    await monthlyChargeJob.run(testServer.context);

    expect(await listRows(charges)).toEqual([]);
  });
});

describe('pausing and resuming', () => {
  it('frees the vacancy during the pause', async () => {
    const group = await createGroup({ capacity: 1 });
    const { guardian } = await createApplication({ group });

    await patchMembership(await createMembership({ group }), { status: 'paused' });

    const { body } = await requestAs(guardian).get('/me/applications');
    expect(body.items).toMatchObject([{ remainingCapacity: 1, waitlistPosition: null }]);
  });

  it('admits one of two parallel resumes into one vacancy', async () => {
    const values = { group: await createGroup({ capacity: 1 }), status: 'paused' };
    const pausedMemberships = [await createMembership(values), await createMembership(values)];

    const responses = await Promise.all(
      pausedMemberships.map((membership) => patchMembership(membership, { status: 'active' })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it('extends a pass by the whole pause, across a transfer', async () => {
    const membership = await createMembership();
    const group = await createGroup({ club: membership.club });
    await createPass(membership, { validTo: '2027-03-30' });
    await patchMembership(membership, { status: 'paused' });
    setToday('2027-03-13');
    await patchMembership(membership, { groupId: group.id });
    setToday('2027-03-17');

    await patchMembership(membership, { status: 'active' });

    expect(await listRows(passes)).toMatchObject([{ validTo: '2027-04-06' }]);
  });

  it('creates the charge that the coach entered for the month of the resume', async () => {
    const membership = await createMembership({ status: 'paused' });

    await patchMembership(membership, { status: 'active', firstChargeMinor: 80_000 });

    expect(await listRows(charges)).toMatchObject([
      { amountMinor: 80_000, billingMonth: '2027-03-01' },
    ]);
  });

  it('returns 403 for a guardian', async () => {
    const membership = await createMembership();

    const response = await patchMembership(membership, { status: 'paused' }, membership.guardian);

    expect(response.status).toBe(403);
  });
});

describe('transferring', () => {
  it('keeps the past in the previous group', async () => {
    const membership = await createMembership();
    const group = await createGroup({ club: membership.club });

    await patchMembership(membership, { groupId: group.id });

    expect(await listPeriods(membership)).toMatchObject([
      { groupId: membership.groupId, endDate: '2027-03-10' },
      { groupId: group.id, startDate: '2027-03-10' },
    ]);
  });

  it('keeps the debts and passes with the student', async () => {
    const membership = await createMembership();
    const group = await createGroup({ club: membership.club });
    await createCharge(membership, { dueDate: '2027-03-01' });
    await createPass(membership);

    await patchMembership(membership, { groupId: group.id }).expect(200);

    expect(await getFinance(membership, membership.guardian)).toMatchObject({
      debtMinor: 50_000,
      passes: [{ visitsLeft: 4 }],
    });
  });

  it('drops a personal price', async () => {
    const membership = await createMembership({ personalPriceMinor: 100_000 });

    await patchMembership(membership, { groupId: null });

    expect(await listRows(memberships)).toMatchObject([{ personalPriceMinor: null }]);
  });

  it('accepts the student’s pending application to the new group', async () => {
    const membership = await createMembership();
    const group = await createGroup({ club: membership.club });
    await createApplication({ group, participant: membership.participant });

    await patchMembership(membership, { groupId: group.id });

    expect(await listRows(applications)).toMatchObject([
      { status: 'accepted', membershipId: membership.id },
    ]);
  });

  it('returns 422 when the new group is at capacity', async () => {
    const membership = await createMembership();
    const group = await createGroup({ club: membership.club, capacity: 1 });
    await createMembership({ group });

    expect((await patchMembership(membership, { groupId: group.id })).body.code).toBe('group_full');
  });

  it('returns 422 when the student already takes those classes', async () => {
    const membership = await createMembership();
    await createMembership({
      club: membership.club,
      group: null,
      participant: membership.participant,
    });

    expect((await patchMembership(membership, { groupId: null })).body.code).toBe('already_member');
  });

  it('returns 422 for a group of another club', async () => {
    const group = await createGroup();

    const response = await patchMembership(await createMembership(), { groupId: group.id });

    expect(response.body.fieldErrors).toEqual({ groupId: 'This value is not valid' });
  });
});

describe('leaving', () => {
  it('is open to a guardian, who still sees the debt and the payment details', async () => {
    const membership = await createMembership();
    await createCharge(membership, { dueDate: '2027-03-01' });

    await patchMembership(membership, { status: 'left' }, membership.guardian).expect(200);

    expect(await getFinance(membership, membership.guardian)).toMatchObject({
      debtMinor: 50_000,
      paymentDetails: 'UA213223130000026007233566001',
    });
  });

  it('can be reverted by a coach', async () => {
    const { body } = await patchMembership(await createMembership({ status: 'left' }), {
      status: 'active',
    });

    expect(body).toMatchObject({ status: 'active', periodStartDate: '2027-03-10' });
  });

  it('cannot be reverted after the student has joined the group again', async () => {
    const membership = await createMembership({ status: 'left' });
    await createMembership({ group: membership.group, participant: membership.participant });

    expect((await patchMembership(membership, { status: 'active' })).body.code).toBe(
      'already_member',
    );
  });

  it('puts the student first in the paged list of former students', async () => {
    const membership = await createMembership();
    const { club, group } = membership;
    await Promise.all(
      Array.from({ length: 31 }, () => createMembership({ group, status: 'left' })),
    );
    const getPage = (cursor) =>
      requestAs(club.owner).get(`/clubs/${club.id}/former-students`).query({ cursor });

    await patchMembership(membership, { status: 'left' });

    const firstPage = (await getPage(undefined)).body;
    expect(firstPage.items[0].id).toBe(membership.id);
    expect((await getPage(firstPage.nextCursor)).body.items).toHaveLength(2);
  });
});
