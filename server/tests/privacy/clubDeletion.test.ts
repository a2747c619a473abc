import { describe, expect, it } from 'vitest';

import { clubGridCells } from '../../src/models/discover.js';
import { participants } from '../../src/models/participants.js';
import { refreshClubListings } from '../../src/services/discover/clubListings.js';
import { createApplication } from '../support/enrollmentFactories.js';
import {
  addCoach,
  createCharge,
  createClub,
  createGroup,
  createMembership,
  createParticipant,
} from '../support/factories.js';
import { readInbox } from '../support/notificationFactories.js';
import {
  createFamilyWithHistory,
  findStoredValues,
  uploadPhoto,
} from '../support/privacyFactories.js';
import { listRows } from '../support/tables.js';
import { listUploadedFiles, requestAs, testServer } from '../support/testServer.js';

function deleteClub(club) {
  return requestAs(club.owner).delete(`/clubs/${club.id}`).expect(204);
}

describe('DELETE /clubs/:id', () => {
  it('deletes every record except the notification about the deletion', async () => {
    const { club, membership } = await createFamilyWithHistory();

    await deleteClub(club);

    expect(await findStoredValues({ clubId: club.id, membershipId: membership.id })).toEqual({
      clubId: ['public.deleted_clubs', 'public.notifications'],
    });
  });

  it('notifies members and applicants', async () => {
    const { club, group, guardian } = await createMembership();
    const application = await createApplication({ group });

    await deleteClub(club);

    const expectedInbox = [{ type: 'club_deleted', subtitle: 'Sofia Melnyk · Dnipro Swim School' }];
    expect(await readInbox(guardian)).toMatchObject(expectedInbox);
    expect(await readInbox(application.guardian)).toMatchObject(expectedInbox);
  });

  it("erases the club's name with its owner's account", async () => {
    const { club, guardian } = await createMembership();
    await deleteClub(club);

    await requestAs(club.owner).delete('/me').expect(204);

    expect(await findStoredValues({ name: club.name })).toEqual({});
    expect(await readInbox(guardian)).toMatchObject([{ type: 'club_deleted' }]);
  });

  it('deletes the photo files', async () => {
    const club = await createClub();
    await uploadPhoto(requestAs(club.owner).post(`/clubs/${club.id}/photos`));
    expect(await listUploadedFiles()).not.toEqual([]);

    await deleteClub(club);

    expect(await listUploadedFiles()).toEqual([]);
  });

  it('removes the club from the map counts', async () => {
    const { club } = await createGroup({ slots: [{ weekday: 1, startTime: '17:00' }] });
    await refreshClubListings(testServer.context, [club.id]);
    expect(await listRows(clubGridCells)).toHaveLength(1);

    await deleteClub(club);

    expect(await listRows(clubGridCells)).toEqual([]);
  });

  it('deletes only the students that no family and no other club has', async () => {
    const { club } = await createMembership();
    await createMembership({
      club,
      participant: await createParticipant({ guardian: null, name: 'Anna' }),
    });
    const sharedStudent = await createParticipant({ guardian: null, name: 'Bohdan' });
    await createMembership({ club, participant: sharedStudent });
    await createMembership({ participant: sharedStudent });

    await deleteClub(club);

    const names = (await listRows(participants)).map(({ name }) => name);
    expect(names.sort()).toEqual(['Bohdan', 'Sofia Melnyk']);
  });

  it('returns 403 for a coach who is not the owner', async () => {
    const club = await createClub();

    const response = await requestAs(await addCoach(club)).delete(`/clubs/${club.id}`);

    expect(response.status).toBe(403);
  });
});

describe('GET /clubs/:id/deletion-preview', () => {
  it('counts current students once, pending applications and the unpaid amount', async () => {
    const membership = await createMembership();
    const { club, group, participant } = membership;
    await createMembership({ club, participant });
    await createMembership({ group, status: 'left' });
    await createApplication({ group });
    await createCharge(membership, { amountMinor: 50_000, paidMinor: 20_000 });

    const response = await requestAs(club.owner).get(`/clubs/${club.id}/deletion-preview`);

    expect(response.body).toEqual({
      clubName: 'Dnipro Swim School',
      studentCount: 1,
      pendingApplicationCount: 1,
      unpaidMinor: 30_000,
      currency: 'UAH',
    });
  });
});
