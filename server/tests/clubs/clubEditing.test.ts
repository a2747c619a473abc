import { describe, expect, it } from 'vitest';

import { clubRules } from '../../src/models/clubs.js';
import { patchClub } from '../support/clubFactories.js';
import {
  addCoach,
  createCharge,
  createClub,
  createGroup,
  createMembership,
  createUser,
} from '../support/factories.js';
import { requestAs, testServer } from '../support/testServer.js';

async function postClub(body) {
  return requestAs(await createUser())
    .post('/clubs')
    .send({ name: 'Gambit', ...body });
}

describe('POST /clubs', () => {
  it('creates an unpublished club that the caller owns', async () => {
    const response = await postClub({ rulesText: 'No phones.', contactPhone: '067 123 45 67' });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      name: 'Gambit',
      published: false,
      coachRole: 'owner',
      rulesText: 'No phones.',
      rulesVersion: 1,
      contactPhone: '+380671234567',
      timeZone: 'Europe/Kyiv',
      currency: 'UAH',
    });
  });

  it('lists the incomplete setup steps', async () => {
    const { body } = await postClub({ description: 'Chess for children.' });

    expect(body.completion).toEqual({
      completedStepCount: 1,
      totalStepCount: 7,
      requiredSteps: ['location', 'group'],
      recommendedSteps: ['photos', 'contactPhone', 'rules', 'paymentDetails'],
    });
  });

  it('removes duplicate activity areas', async () => {
    const { body } = await postClub({ activityAreas: ['chess', ' chess ', 'Ґо'] });

    expect(body.activityAreas).toEqual(['chess', 'Ґо']);
  });

  it.each([
    ['name', { name: '  ' }],
    ['description', { description: 'a\0b' }],
    ['categories.0', { categories: ['music'] }],
    ['lat', { lat: 90, lng: 30 }],
    ['address', { lat: 50.45 }],
    ['contactPhone', { contactPhone: '123' }],
    ['currency', { currency: 'JPY' }],
  ])('returns 422 with a field error for an invalid %s', async (field, body) => {
    const response = await postClub(body);

    expect(response.status).toBe(422);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });
});

describe('publishing', () => {
  it('publishes a club that has only a location and a group', async () => {
    const club = await createClub({ published: false, rulesText: '', paymentDetails: '' });
    await createGroup({ club });

    expect((await patchClub(club, { published: true })).body.published).toBe(true);
  });

  it('returns 422 when the only group is archived', async () => {
    const club = await createClub({ published: false });
    await createGroup({ club, archivedAt: new Date() });

    expect((await patchClub(club, { published: true })).body.code).toBe('club_group_required');
  });

  it('returns 422 without a location', async () => {
    const club = await createClub({ published: false, lat: null, lng: null });
    await createGroup({ club });

    expect((await patchClub(club, { published: true })).body.code).toBe('club_location_required');
  });

  it('returns 422 when the location of a published club is removed', async () => {
    const response = await patchClub(await createClub(), { lat: null, lng: null });

    expect(response.body.code).toBe('club_location_required');
  });
});

describe('PATCH /clubs/:id', () => {
  it.each([{ published: false }, { paymentDetails: 'Cash' }, { currency: 'EUR' }])(
    'returns 403 when a coach other than the owner sends %o',
    async (body) => {
      const club = await createClub();

      const response = await patchClub(club, body, await addCoach(club));

      expect([response.status, response.body.code]).toEqual([403, 'owner_only']);
    },
  );

  it('lets any coach edit the description', async () => {
    const club = await createClub();

    const response = await patchClub(club, { description: 'Warm pool.' }, await addCoach(club));

    expect(response.body.description).toBe('Warm pool.');
  });

  it('changes nothing for an empty body', async () => {
    const response = await patchClub(await createClub(), {});

    expect(response.body).toMatchObject({
      name: 'Dnipro Swim School',
      lat: 50.45,
      rulesVersion: 1,
    });
  });

  it('keeps the rules version when the text is unchanged', async () => {
    const response = await patchClub(await createClub(), { rulesText: ' Arrive on time.\n' });

    expect(response.body.rulesVersion).toBe(1);
  });

  it('stores edited rules as a new version beside the previous one', async () => {
    const response = await patchClub(await createClub(), { rulesText: 'Bring a cap.' });

    const rows = await testServer.context.database
      .select()
      .from(clubRules)
      .orderBy(clubRules.version);
    expect(response.body.rulesVersion).toBe(2);
    expect(rows.map((row) => row.text)).toEqual(['Arrive on time.', 'Bring a cap.']);
  });

  it('assigns version 1 to the first rules of a club created without rules', async () => {
    const owner = await createUser();
    const { body: club } = await requestAs(owner).post('/clubs').send({ name: 'Gambit' });

    const response = await patchClub(club, { rulesText: 'Bring a cap.' }, owner);

    expect([club.rulesVersion, response.body.rulesVersion]).toEqual([0, 1]);
  });

  it('assigns distinct versions to parallel rules edits', async () => {
    const club = await createClub();

    const responses = await Promise.all(
      ['A', 'B', 'C'].map((rulesText) => patchClub(club, { rulesText })),
    );

    expect(responses.map(({ body }) => body.rulesVersion).sort()).toEqual([2, 3, 4]);
  });

  it('applies a new currency to every group', async () => {
    const { club } = await createGroup();

    expect((await patchClub(club, { currency: 'EUR' })).body.groups[0].currency).toBe('EUR');
  });

  it('returns 422 for a new currency once the club has a charge', async () => {
    const membership = await createMembership();
    await createCharge(membership);

    const response = await patchClub(membership.club, { currency: 'EUR' });

    expect(response.body.code).toBe('club_currency_fixed');
  });
});
