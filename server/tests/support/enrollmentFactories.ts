import { readFile } from 'node:fs/promises';

import { eq } from 'drizzle-orm';

import { createGroup, createParticipant, insertRow } from './factories.js';
import { requestAs, testServer, TODAY } from './testServer.js';
import { applications } from '../../src/models/applications.js';
import { membershipPeriods, signatures } from '../../src/models/memberships.js';

export function convertToPngDataUrl(content) {
  return `data:image/png;base64,${content.toString('base64')}`;
}

export const SIGNATURE_PNG = convertToPngDataUrl(
  await readFile(new URL('../../dev/seed/signature.png', import.meta.url)),
);
export const SIGNATURE_INPUT = {
  rulesVersion: 1,
  rulesAccepted: true,
  signaturePng: SIGNATURE_PNG,
};

export async function createApplication({ group, participant, ...values } = {}) {
  group ??= await createGroup();
  participant ??= await createParticipant();
  const signature = await insertRow(signatures, {
    clubId: group.clubId,
    participantId: participant.id,
    signerUserId: participant.guardian.id,
    rulesVersion: 1,
    signaturePng: SIGNATURE_PNG,
  });
  const application = await insertRow(applications, {
    clubId: group.clubId,
    groupId: group.id,
    participantId: participant.id,
    desiredStart: TODAY,
    signatureId: signature.id,
    ...values,
  });
  return { ...application, group, club: group.club, participant, guardian: participant.guardian };
}

/** Goes through the API, which is the only source of the code. */
export async function createInvitation(inviter, kind, target) {
  const response = await requestAs(inviter)
    .post('/invitations')
    .send({ kind, targetId: target.id })
    .expect(201);
  return response.body;
}

export function listPeriods(membership) {
  return testServer.context.database
    .select()
    .from(membershipPeriods)
    .where(eq(membershipPeriods.membershipId, membership.id))
    .orderBy(membershipPeriods.startDate);
}

export function patchMembership(membership, body, user = membership.club.owner) {
  return requestAs(user).patch(`/memberships/${membership.id}`).send(body);
}
