import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  createClub,
  createGroup,
  createMembership,
  createParticipant,
  createUser,
} from '../support/factories.js';
import { deliverNotifications, readInbox } from '../support/notificationFactories.js';
import { requestAs } from '../support/testServer.js';

function postAnnouncement(club, values = {}) {
  return requestAs(club.owner)
    .post('/announcements')
    .send({ clubId: club.id, text: 'Bring fins', ...values });
}

async function listAnnouncements(user, query = {}) {
  return (await requestAs(user).get('/announcements').query(query).expect(200)).body;
}

it('shows a group announcement to that group only', async () => {
  const { club, group, guardian } = await createMembership();
  const otherMember = await createMembership({ club });

  await postAnnouncement(club, { groupId: group.id }).expect(201);

  expect(await deliverNotifications()).toMatchObject([{ userId: guardian.id, body: 'Bring fins' }]);
  expect(await listAnnouncements(guardian)).toMatchObject({
    items: [{ groupName: 'Dolphins', authorName: 'Olena Koval', canDelete: false }],
    canPost: false,
  });
  expect((await listAnnouncements(otherMember.guardian)).items).toEqual([]);
});

it('shows a club announcement to current members and coaches only', async () => {
  const { club, guardian } = await createMembership({ group: null });
  const formerMember = await createMembership({ club, status: 'left' });
  const query = { clubId: club.id };

  await postAnnouncement(club).expect(201);

  expect(await deliverNotifications()).toMatchObject([{ userId: guardian.id }]);
  expect(await listAnnouncements(club.owner, query)).toMatchObject({
    items: [{ canDelete: true }],
    canPost: true,
  });
  expect((await listAnnouncements(formerMember.guardian, query)).items).toEqual([]);
  expect((await listAnnouncements(await createUser(), query)).items).toEqual([]);
});

it('posts once for a repeated id', async () => {
  const { club } = await createMembership();
  const id = randomUUID();

  await Promise.all([
    postAnnouncement(club, { id }).expect(201),
    postAnnouncement(club, { id }).expect(201),
  ]);

  expect(await deliverNotifications()).toHaveLength(1);
});

it("returns 422 for another club's group", async () => {
  const { id: groupId } = await createGroup();

  expect((await postAnnouncement(await createClub(), { groupId })).status).toBe(422);
});

it("returns 422 for the id of another club's announcement", async () => {
  const { body } = await postAnnouncement(await createClub());

  const response = await postAnnouncement(await createClub(), { id: body.id }).expect(422);

  expect(response.body.code).toBe('record_id_in_use');
});

it('removes a deleted announcement from the inbox', async () => {
  const { club, guardian } = await createMembership();
  const { body: announcement } = await postAnnouncement(club);
  expect(await readInbox(guardian)).toHaveLength(1);

  await requestAs(club.owner).delete(`/announcements/${announcement.id}`).expect(204);

  expect(await readInbox(guardian)).toEqual([]);
});

it('counts the students that each audience reaches', async () => {
  const { club, group } = await createMembership();
  await createMembership({ group, participant: await createParticipant({ guardian: null }) });
  await createMembership({ club, group: null });

  const response = await requestAs(club.owner).get(`/clubs/${club.id}/announcement-audiences`);

  expect(response.body.items).toEqual([
    { groupId: null, groupName: null, studentCount: 3, reachableStudentCount: 2 },
    { groupId: group.id, groupName: 'Dolphins', studentCount: 2, reachableStudentCount: 1 },
  ]);
});
