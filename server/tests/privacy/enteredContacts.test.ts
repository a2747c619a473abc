import { describe, expect, it } from 'vitest';

import { createInvitation, SIGNATURE_INPUT } from '../support/enrollmentFactories.js';
import {
  createCharge,
  createMembership,
  createParticipant,
  createUser,
} from '../support/factories.js';
import { requestAs } from '../support/testServer.js';

const FIRST_PHONE = '+380501112233';
const SECOND_PHONE = '+380674445566';

/** `participantId` is a child in the guardian's profile; without it the student becomes a new one. */
async function claimStudentWithPhone(guardian, guardianPhone, participantId = undefined) {
  const membership = await createMembership({
    participant: await createParticipant({ guardian: null }),
    enteredContact: { guardianPhone },
  });
  const { code } = await createInvitation(membership.club.owner, 'student', membership);
  await requestAs(guardian)
    .post('/invitations/accept')
    .send({ code, claim: { ...SIGNATURE_INPUT, participantId } })
    .expect(204);
  return membership;
}

/** Returns the distinct phones in the student's profile and in the club's debt list. */
async function listVisiblePhones(membership) {
  const { id, club } = membership;
  await createCharge(membership, { dueDate: '2027-03-01' });
  const profile = await requestAs(club.owner).get(`/memberships/${id}/profile`).expect(200);
  const debts = await requestAs(club.owner).get(`/clubs/${club.id}/debts`).expect(200);
  const phones = [...profile.body.contacts, ...debts.body.items].map(({ phone }) => phone);
  return [...new Set(phones.filter(Boolean))];
}

describe('a contact that a coach entered', () => {
  it('is hidden from a club that the claimed student joins later', async () => {
    const { participant } = await claimStudentWithPhone(await createUser(), FIRST_PHONE);

    expect(await listVisiblePhones(await createMembership({ participant }))).toEqual([]);
  });

  it('is hidden from the clubs of the child that the student is merged into', async () => {
    const membership = await createMembership();

    await claimStudentWithPhone(membership.guardian, FIRST_PHONE, membership.participantId);

    expect(await listVisiblePhones(membership)).toEqual([]);
  });

  it("stays with its club when another club's student is merged into the same child", async () => {
    const { id, guardian } = await createParticipant();

    const firstMembership = await claimStudentWithPhone(guardian, FIRST_PHONE, id);
    const secondMembership = await claimStudentWithPhone(guardian, SECOND_PHONE, id);

    expect(await listVisiblePhones(firstMembership)).toEqual([FIRST_PHONE]);
    expect(await listVisiblePhones(secondMembership)).toEqual([SECOND_PHONE]);
  });
});
