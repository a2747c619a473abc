import { describe, expect, it } from 'vitest';

import {
  createApplication,
  SIGNATURE_INPUT,
  SIGNATURE_PNG,
} from '../support/enrollmentFactories.js';
import { createMembership } from '../support/factories.js';
import { NOW, requestAs } from '../support/testServer.js';

async function createSignedMembership() {
  const { group, participant, signatureId } = await createApplication({ status: 'accepted' });
  return createMembership({ group, participant, signatureId });
}

function getSignedRules(membership, user = membership.guardian) {
  return requestAs(user).get(`/memberships/${membership.id}/rules`);
}

function signRules(membership) {
  return requestAs(membership.guardian)
    .post(`/memberships/${membership.id}/signature`)
    .send(SIGNATURE_INPUT);
}

describe('signed rules', () => {
  it('keep the signed text after the club edits its rules', async () => {
    const membership = await createSignedMembership();

    await requestAs(membership.club.owner)
      .patch(`/clubs/${membership.clubId}`)
      .send({ rulesText: 'Bring a towel.' });

    expect((await getSignedRules(membership)).body).toMatchObject({
      rulesVersion: 1,
      rulesText: 'Arrive on time.',
      currentRulesVersion: 2,
      signaturePng: SIGNATURE_PNG,
    });
  });

  it('are refused to another family of the same group', async () => {
    const membership = await createSignedMembership();
    const { guardian } = await createMembership({ group: membership.group });

    expect((await getSignedRules(membership, guardian)).status).toBe(403);
  });

  it('cannot be signed a second time', async () => {
    expect((await signRules(await createSignedMembership())).body.code).toBe(
      'rules_already_signed',
    );
  });
});

describe('unsigned rules', () => {
  it('are offered for signing to a guardian and not to a coach', async () => {
    const membership = await createMembership();

    expect((await getSignedRules(membership)).body.canSign).toBe(true);
    expect((await getSignedRules(membership, membership.club.owner)).body.canSign).toBe(false);
  });

  it('are signed for all of the student’s memberships in that club only', async () => {
    const membership = await createMembership();
    const { club, participant, guardian } = membership;
    await createMembership({ club, group: null, participant, joinDate: '2027-02-01' });
    await createMembership({ participant, joinDate: '2027-03-01' });

    await signRules(membership);

    const { body } = await requestAs(guardian).get('/me/memberships');
    expect(body.items.map(({ rulesSignedAt }) => rulesSignedAt)).toEqual([NOW, NOW, null]);
  });
});
