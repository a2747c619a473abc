import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { applications } from '../../src/models/applications.js';
import { signatures } from '../../src/models/memberships.js';
import {
  convertToPngDataUrl,
  createApplication,
  SIGNATURE_INPUT,
  SIGNATURE_PNG,
} from '../support/enrollmentFactories.js';
import {
  createClub,
  createGroup,
  createMembership,
  createParticipant,
} from '../support/factories.js';
import { listRows } from '../support/tables.js';
import { NOW, requestAs } from '../support/testServer.js';

async function submitApplication({ group, participant, ...values } = {}) {
  group ??= await createGroup();
  participant ??= await createParticipant();
  return requestAs(participant.guardian)
    .post('/applications')
    .send({
      groupId: group.id,
      participantId: participant.id,
      desiredStart: '2027-03-15',
      ...SIGNATURE_INPUT,
      ...values,
    });
}

function createUniformImage(background) {
  return sharp({ create: { width: 300, height: 120, channels: 4, background } });
}

function createStrokeImage(width, height) {
  const stroke = `<path d="M0 0 L${width} ${height}" stroke="black" stroke-width="9"/>`;
  return sharp(Buffer.from(`<svg width="${width}" height="${height}">${stroke}</svg>`));
}

describe('POST /applications', () => {
  it('creates a pending application with its signature', async () => {
    const response = await submitApplication({ note: ' Can swim. ' });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      status: 'pending',
      desiredStart: '2027-03-15',
      note: 'Can swim.',
      rulesVersion: 1,
      signaturePng: SIGNATURE_PNG,
      participantAge: 10,
      isAgeOutOfRange: false,
      waitlistPosition: null,
      membershipId: null,
    });
  });

  it('warns of an age outside the range without refusing', async () => {
    const response = await submitApplication({ group: await createGroup({ ageMin: 11 }) });

    expect(response.body).toMatchObject({ status: 'pending', isAgeOutOfRange: true });
  });

  it('puts an application to a full group at the end of the waitlist', async () => {
    const group = await createGroup({ capacity: 1 });
    await createMembership({ group });
    await createApplication({ group });

    const response = await submitApplication({ group });

    expect(response.body).toMatchObject({ status: 'pending', waitlistPosition: 2 });
  });

  it('returns 422 when the rules are not accepted', async () => {
    const response = await submitApplication({ rulesAccepted: false });

    expect(response.body.fieldErrors).toEqual({ rulesAccepted: 'Agree to the club rules' });
  });

  it('returns 422 for an outdated rules version', async () => {
    const group = await createGroup({ club: await createClub({ rulesVersion: 2 }) });

    expect((await submitApplication({ group })).body.code).toBe('rules_outdated');
  });

  it('returns 422 for an unpublished club', async () => {
    const group = await createGroup({ club: await createClub({ published: false }) });

    expect((await submitApplication({ group })).body.code).toBe('club_not_enrolling');
  });

  it('returns 422 for an archived group', async () => {
    const group = await createGroup({ archivedAt: new Date(NOW) });

    expect((await submitApplication({ group })).body.code).toBe('group_not_enrolling');
  });

  it.each(['active', 'paused'])('returns 422 for a member who is %s', async (status) => {
    const { group, participant } = await createMembership({ status });

    expect((await submitApplication({ group, participant })).body.code).toBe('already_member');
  });

  it('lets a member who has left apply again', async () => {
    const { group, participant } = await createMembership({ status: 'left' });

    expect((await submitApplication({ group, participant })).status).toBe(201);
  });

  it('stores one application and one signature after two parallel submits', async () => {
    const target = { group: await createGroup(), participant: await createParticipant() };

    const responses = await Promise.all([submitApplication(target), submitApplication(target)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
    expect(await listRows(applications)).toHaveLength(1);
    expect(await listRows(signatures)).toHaveLength(1);
  });
});

describe('the signature image', () => {
  it.each(['transparent', 'white', 'black'])('is refused when uniformly %s', async (color) => {
    const signaturePng = convertToPngDataUrl(await createUniformImage(color).png().toBuffer());

    expect((await submitApplication({ signaturePng })).body.code).toBe('signature_blank');
  });

  it.each([
    ['empty', () => ''],
    ['a data URL without a whole byte', () => 'data:image/png;base64,A'],
    ['truncated', () => SIGNATURE_PNG.slice(0, 2002)],
    ['a JPEG', async () => convertToPngDataUrl(await createStrokeImage(90, 40).jpeg().toBuffer())],
    [
      'over 8 megapixels',
      async () => convertToPngDataUrl(await createStrokeImage(3000, 3000).png().toBuffer()),
    ],
  ])('is refused when it is %s', async (_description, createDataUrl) => {
    const response = await submitApplication({ signaturePng: await createDataUrl() });

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors).toHaveProperty('signaturePng');
  });

  it('is scaled down when it is large', async () => {
    const signaturePng = convertToPngDataUrl(await createStrokeImage(2400, 1200).png().toBuffer());

    const { body } = await submitApplication({ signaturePng });

    const storedImage = sharp(Buffer.from(body.signaturePng.split(',')[1], 'base64'));
    expect(await storedImage.metadata()).toMatchObject({ format: 'png', width: 600, height: 300 });
  });
});
