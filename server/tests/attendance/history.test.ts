import { describe, expect, it } from 'vitest';

import { individualLessons, individualPackages } from '../../src/models/lessons.js';
import { createMarkHistory } from '../support/attendanceFactories.js';
import {
  createMembership,
  createParticipant,
  createUser,
  insertRow,
} from '../support/factories.js';
import { requestAs } from '../support/testServer.js';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

async function fetchHistory({ id, guardian }) {
  const { body } = await requestAs(guardian)
    .get(`/memberships/${id}/attendance`)
    .query(MARCH)
    .expect(200);
  return body;
}

async function fetchProfile({ id, club }) {
  const { body } = await requestAs(club.owner).get(`/memberships/${id}/profile`).expect(200);
  return body;
}

describe('GET /memberships/:id/attendance', () => {
  it('lists the marks within the date range, newest first', async () => {
    const membership = await createMembership();
    await createMarkHistory(membership, {
      '2027-02-28': 'present',
      '2027-03-01': 'absent',
      '2027-03-08': 'present',
    });

    expect((await fetchHistory(membership)).items).toMatchObject([
      { startsAt: '2027-03-08T15:00:00.000Z', groupName: 'Dolphins', mark: 'present' },
      { startsAt: '2027-03-01T15:00:00.000Z', groupName: 'Dolphins', mark: 'absent' },
    ]);
  });

  it('excludes excused marks from the rate', async () => {
    const membership = await createMembership();
    await createMarkHistory(membership, {
      '2027-03-01': 'present',
      '2027-03-03': 'absent',
      '2027-03-08': 'excused',
    });

    expect((await fetchHistory(membership)).totals).toEqual({
      presentCount: 1,
      absentCount: 1,
      excusedCount: 1,
      rate: 0.5,
    });
  });

  it('omits the marks of cancelled sessions', async () => {
    const membership = await createMembership();
    await createMarkHistory(membership, { '2027-03-01': 'present' }, { status: 'cancelled' });

    expect(await fetchHistory(membership)).toMatchObject({ items: [], totals: { rate: null } });
  });

  it('lists held and missed individual lessons as present and absent', async () => {
    const membership = await createMembership({ group: null });
    const parentIds = { clubId: membership.clubId, membershipId: membership.id };
    const { id: packageId } = await insertRow(individualPackages, {
      ...parentIds,
      lessonCount: 4,
      priceMinor: 0,
      payMode: 'upfront',
    });
    for (const [index, status] of ['held', 'missed', 'cancelled', 'planned'].entries()) {
      const date = `2027-03-0${index + 1}`;
      const startsAt = new Date(`${date}T10:00Z`);
      await insertRow(individualLessons, {
        ...parentIds,
        packageId,
        date,
        startsAt,
        durationMin: 45,
        status,
      });
    }

    expect((await fetchHistory(membership)).items).toMatchObject([
      { date: '2027-03-02', groupName: null, mark: 'absent' },
      { date: '2027-03-01', groupName: null, mark: 'present' },
    ]);
  });
});

describe('GET /me/attendance', () => {
  async function createSiblingHistories() {
    const sofia = await createMembership();
    const { guardian, group } = sofia;
    const participant = await createParticipant({ guardian, name: 'Marko Melnyk' });
    await createMarkHistory(sofia, { '2027-03-03': 'present' });
    await createMarkHistory(await createMembership({ participant }), { '2027-03-01': 'absent' });
    await createMarkHistory(await createMembership({ group }), { '2027-03-02': 'present' });
    return { guardian, participantId: participant.id };
  }

  it("covers all of the user's participants and nobody else", async () => {
    const { guardian } = await createSiblingHistories();

    const { body } = await requestAs(guardian).get('/me/attendance').query(MARCH);

    expect(body.items).toMatchObject([
      { participantName: 'Sofia Melnyk' },
      { participantName: 'Marko Melnyk' },
    ]);
  });

  it('filters by participantId', async () => {
    const { guardian, participantId } = await createSiblingHistories();

    const { body } = await requestAs(guardian)
      .get('/me/attendance')
      .query({ ...MARCH, participantId });

    expect(body.items).toMatchObject([{ participantName: 'Marko Melnyk' }]);
  });
});

describe('GET /memberships/:id/profile', () => {
  const ENTERED_CONTACT = { guardianName: 'Oksana', guardianPhone: '+380501112233' };

  async function fetchContacts(participantValues) {
    const participant = await createParticipant(participantValues);
    return (
      await fetchProfile(await createMembership({ participant, enteredContact: ENTERED_CONTACT }))
    ).contacts;
  }

  it('returns the age, the group and the totals of the whole history', async () => {
    const membership = await createMembership();
    await createMarkHistory(membership, { '2027-01-11': 'present', '2027-03-08': 'absent' });

    expect(await fetchProfile(membership)).toMatchObject({
      age: 10,
      groupName: 'Dolphins',
      hasGuardianAccount: true,
      signature: null,
      attendanceTotals: { presentCount: 1, absentCount: 1, excusedCount: 0, rate: 0.5 },
    });
  });

  it('returns the coach-entered contact of a student without an account', async () => {
    expect(await fetchContacts({ guardian: null })).toEqual([
      { contactType: 'coachEntered', name: 'Oksana', phone: '+380501112233', email: null },
    ]);
  });

  it('replaces the coach-entered contact with a guardian who has a phone', async () => {
    const guardian = await createUser({ phone: '+380671234567' });

    expect(await fetchContacts({ guardian })).toMatchObject([
      { contactType: 'guardian', name: 'Iryna Melnyk', phone: '+380671234567' },
    ]);
  });

  it('keeps the coach-entered contact while no account has a phone', async () => {
    expect(await fetchContacts({ isSelf: true })).toMatchObject([
      { contactType: 'self', phone: null },
      { contactType: 'coachEntered', phone: '+380501112233' },
    ]);
  });
});
