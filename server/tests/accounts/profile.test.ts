import { expect, it } from 'vitest';

import { createParticipant, createUser } from '../support/factories.js';
import { collectStatuses, requestAs } from '../support/testServer.js';

function updateMe(user, values) {
  return requestAs(user).patch('/me').send(values);
}

async function listParticipants(user) {
  return (await requestAs(user).get('/participants')).body.items;
}

it('saves the name, phone, roles and language', async () => {
  const user = await createUser();

  await updateMe(user, {
    displayName: ' Ірина Коваль ',
    phone: '067 123 45 67',
    roles: ['coach', 'coach'],
    language: 'uk',
  });

  expect((await requestAs(user).get('/me')).body).toMatchObject({
    displayName: 'Ірина Коваль',
    phone: '+380671234567',
    roles: ['coach'],
    language: 'uk',
  });
});

it('removes the phone when it is null', async () => {
  const user = await createUser({ phone: '+380671234567' });

  expect((await updateMe(user, { phone: null })).body.phone).toBeNull();
});

it('changes nothing for an empty body', async () => {
  const response = await updateMe(await createUser(), {});

  expect(response.body).toMatchObject({ displayName: 'Iryna Melnyk', roles: ['parent'] });
});

it.each([
  { roles: [] },
  { roles: ['admin'] },
  { displayName: ' ' },
  { phone: '12' },
  { birthDate: '2027-03-11' },
])('returns 422 for %j', async (values) => {
  expect((await updateMe(await createUser(), values)).status).toBe(422);
});

it('returns the URL of the photo', async () => {
  const user = await createUser({ photoId: '11111111-1111-4111-8111-111111111111' });

  const response = await requestAs(user).get('/me');

  expect(response.body.photoUrl).toContain(
    '/uploads/11111111-1111-4111-8111-111111111111-thumbnail.webp',
  );
});

it('creates one own participant from parallel requests with a birth date', async () => {
  const user = await createUser();

  await collectStatuses(3, () =>
    updateMe(user, { roles: ['student'], birthDate: '2000-03-10' }).expect(200),
  );

  expect(await listParticipants(user)).toMatchObject([
    { name: 'Iryna Melnyk', age: 27, isSelf: true },
  ]);
});

it('renames the own participant with the user, and no child', async () => {
  const user = await createUser();
  await createParticipant({ guardian: user, name: 'Iryna Melnyk', isSelf: true });
  await createParticipant({ guardian: user, name: 'Sofia Melnyk' });

  await updateMe(user, { displayName: 'Iryna Koval' });

  expect(await listParticipants(user)).toMatchObject([
    { name: 'Iryna Koval' },
    { name: 'Sofia Melnyk' },
  ]);
});
