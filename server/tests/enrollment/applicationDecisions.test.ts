import { describe, expect, it } from 'vitest';

import { charges } from '../../src/models/finance.js';
import { memberships } from '../../src/models/memberships.js';
import { createApplication } from '../support/enrollmentFactories.js';
import { addGuardian, createGroup, createMembership } from '../support/factories.js';
import { listRows } from '../support/tables.js';
import { requestAs } from '../support/testServer.js';

function updateApplication(application, body, user = application.club.owner) {
  return requestAs(user).patch(`/applications/${application.id}`).send(body);
}

function createApplications(group, applicationCount) {
  return Promise.all(Array.from({ length: applicationCount }, () => createApplication({ group })));
}

describe('accepting an application', () => {
  it('creates a signed membership that starts on the desired date', async () => {
    const application = await createApplication({ desiredStart: '2027-04-05' });

    const { body } = await updateApplication(application, { status: 'accepted' });

    expect(body.status).toBe('accepted');
    expect(await listRows(memberships)).toMatchObject([
      {
        id: body.membershipId,
        groupId: application.groupId,
        joinDate: '2027-04-05',
        status: 'active',
        signatureId: application.signatureId,
      },
    ]);
  });

  it('creates a membership without a group for individual lessons', async () => {
    const group = await createGroup({
      groupType: 'individual',
      capacity: null,
      priceUnit: 'visit',
    });

    const { body } = await updateApplication(await createApplication({ group }), {
      status: 'accepted',
    });

    expect(await listRows(memberships)).toMatchObject([{ id: body.membershipId, groupId: null }]);
  });

  it('returns 422 and stays pending when the group is at capacity', async () => {
    const group = await createGroup({ capacity: 1 });
    await createMembership({ group });
    const application = await createApplication({ group });

    const response = await updateApplication(application, { status: 'accepted' });

    expect([response.status, response.body.message]).toEqual([422, 'Group full']);
    const { body } = await requestAs(application.guardian).get(`/applications/${application.id}`);
    expect(body.status).toBe('pending');
  });

  it('admits exactly one of 50 parallel accepts into one vacancy', async () => {
    const applications = await createApplications(await createGroup({ capacity: 1 }), 50);

    const responses = await Promise.all(
      applications.map((application) => updateApplication(application, { status: 'accepted' })),
    );

    expect(responses.filter(({ body }) => body.code === 'group_full')).toHaveLength(49);
    expect(await listRows(memberships)).toHaveLength(1);
  });

  it('lets only one of a parallel accept and withdrawal succeed', async () => {
    const application = await createApplication();

    const responses = await Promise.all([
      updateApplication(application, { status: 'accepted' }),
      updateApplication(application, { status: 'withdrawn' }, application.guardian),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it('returns 403 for the applicant', async () => {
    const application = await createApplication();

    const response = await updateApplication(
      application,
      { status: 'accepted' },
      application.guardian,
    );

    expect(response.status).toBe(403);
  });
});

describe('the first charge', () => {
  it('is offered to the coach in proportion to the sessions left', async () => {
    const slots = [1, 3].map((weekday) => ({ weekday, startTime: '17:00' }));
    const group = await createGroup({ slots });
    const application = await createApplication({ group, desiredStart: '2027-03-16' });

    const { body } = await requestAs(group.club.owner).get(`/applications/${application.id}`);

    expect(body.firstChargeOffer).toEqual({
      amountMinor: 60_000,
      remainingSessionCount: 5,
      totalSessionCount: 10,
    });
  });

  it('is created with the amount that the coach entered', async () => {
    await updateApplication(await createApplication(), {
      status: 'accepted',
      firstChargeMinor: 55_000,
    });

    expect(await listRows(charges)).toMatchObject([
      { chargeType: 'monthly', amountMinor: 55_000, billingMonth: '2027-03-01' },
    ]);
  });

  it('is not created without an amount', async () => {
    await updateApplication(await createApplication(), { status: 'accepted' }).expect(200);

    expect(await listRows(charges)).toEqual([]);
  });
});

describe('an application whose desired start has passed', () => {
  it('offers the coach to join today, with the charge for the sessions left', async () => {
    const slots = [1, 3].map((weekday) => ({ weekday, startTime: '17:00' }));
    const group = await createGroup({ slots });
    const application = await createApplication({ group, desiredStart: '2027-01-11' });

    const { body } = await requestAs(group.club.owner).get(`/applications/${application.id}`);

    expect(body.lateStart).toEqual({
      joinDate: '2027-03-10',
      firstChargeOffer: { amountMinor: 84_000, remainingSessionCount: 7, totalSessionCount: 10 },
    });
  });

  it('is accepted and charged from the join date that the coach chose', async () => {
    const application = await createApplication({ desiredStart: '2027-01-11' });

    await updateApplication(application, {
      status: 'accepted',
      joinDate: '2027-03-10',
      firstChargeMinor: 84_000,
    });

    expect(await listRows(memberships)).toMatchObject([{ joinDate: '2027-03-10' }]);
    expect(await listRows(charges)).toMatchObject([{ billingMonth: '2027-03-01' }]);
  });
});

describe('closing an application', () => {
  it('shows the reason of a rejection to every guardian', async () => {
    const application = await createApplication();
    const secondGuardian = await addGuardian(application.participant);

    await updateApplication(application, { status: 'rejected', rejectReason: 'Too young' });

    const { body } = await requestAs(secondGuardian).get('/me/applications');
    expect(body.items).toMatchObject([{ status: 'rejected', rejectReason: 'Too young' }]);
  });

  it('returns 422 for a rejection without a reason', async () => {
    const response = await updateApplication(await createApplication(), {
      status: 'rejected',
      rejectReason: ' ',
    });

    expect(response.body.fieldErrors).toEqual({ rejectReason: 'Fill in this field' });
  });

  it('returns 403 when a coach withdraws it', async () => {
    const response = await updateApplication(await createApplication(), { status: 'withdrawn' });

    expect(response.status).toBe(403);
  });

  it('moves the rest of the waitlist up after a withdrawal', async () => {
    const group = await createGroup({ capacity: 1 });
    await createMembership({ group });
    const firstApplication = await createApplication({ group });
    const secondApplication = await createApplication({ group });

    await updateApplication(firstApplication, { status: 'withdrawn' }, firstApplication.guardian);

    const { body } = await requestAs(secondApplication.guardian).get('/me/applications');
    expect(body.items).toMatchObject([{ id: secondApplication.id, waitlistPosition: 1 }]);
  });
});

describe('GET /clubs/:id/applications', () => {
  it('pages pending applications in order of arrival', async () => {
    const group = await createGroup({ capacity: 1 });
    await createMembership({ group });
    await createApplications(group, 32);
    const getPage = (cursor) =>
      requestAs(group.club.owner).get(`/clubs/${group.clubId}/applications`).query({ cursor });

    const firstPage = (await getPage(undefined)).body;
    const secondPage = (await getPage(firstPage.nextCursor)).body;

    expect(firstPage.items[0].waitlistPosition).toBe(1);
    expect(secondPage).toMatchObject({
      items: [{ waitlistPosition: 31 }, { waitlistPosition: 32 }],
      nextCursor: null,
    });
  });

  it('lists closed applications newest first', async () => {
    const group = await createGroup();
    for (const status of ['rejected', 'pending', 'withdrawn'])
      await createApplication({ group, status });

    const { body } = await requestAs(group.club.owner).get(
      `/clubs/${group.clubId}/applications?state=closed`,
    );

    expect(body.items.map(({ status }) => status)).toEqual(['withdrawn', 'rejected']);
  });
});
