import { expect, it } from 'vitest';

import { createGroup, createPassType } from '../support/factories.js';
import { requestAs } from '../support/testServer.js';

function postPassType(group, body = {}) {
  return requestAs(group.club.owner)
    .post('/pass-types')
    .send({
      groupId: group.id,
      name: 'Unlimited',
      visits: null,
      validDays: 30,
      priceMinor: 200_000,
      ...body,
    });
}

it('creates a pass type with unlimited visits', async () => {
  const response = await postPassType(await createGroup());

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({ name: 'Unlimited', visits: null, validDays: 30 });
});

it('returns 422 for zero visits', async () => {
  const response = await postPassType(await createGroup(), { visits: 0 });

  expect(response.body.fieldErrors).toEqual({ visits: 'Must be at least 1' });
});

it('returns 422 for an individual offer', async () => {
  const response = await postPassType(await createGroup({ groupType: 'individual' }));

  expect(response.body.code).toBe('pass_type_group_required');
});

it.each([
  [{ priceMinor: 80_000 }, 80_000],
  [{}, 70_000],
])('updates only the fields in body=%o', async (body, expectedPriceMinor) => {
  const group = await createGroup();
  const passType = await createPassType(group);

  const response = await requestAs(group.club.owner).patch(`/pass-types/${passType.id}`).send(body);

  expect(response.body).toMatchObject({ visits: 4, priceMinor: expectedPriceMinor });
});

it('removes an archived pass type from the club page', async () => {
  const group = await createGroup();
  const passType = await createPassType(group);

  await requestAs(group.club.owner).post(`/pass-types/${passType.id}/archive`).expect(204);

  const { body } = await requestAs(group.club.owner).get(`/clubs/${group.clubId}`);
  expect(body.groups[0].passTypes).toEqual([]);
});
