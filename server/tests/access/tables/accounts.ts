import { eq } from 'drizzle-orm';

import { clubs } from '../../../src/models/clubs.js';
import { EMAIL, PASSWORD } from '../../support/accountFactories.js';
import { testServer } from '../../support/testServer.js';
import { EVERYONE, GUARDIAN, SIGNED_IN } from '../support/actors.js';
import { PHOTO_FILE, targetRecord } from '../support/inputs.js';

const email = 'new@example.com';

function deleteOwnedClubs(user) {
  return testServer.context.database.delete(clubs).where(eq(clubs.ownerUserId, user.id));
}

export const ACCOUNT_ACCESS = {
  getHealth: [EVERYONE],
  signUp: [EVERYONE, () => ({ body: { email, password: PASSWORD, displayName: 'Oksana' } })],
  signInWithPassword: [EVERYONE, () => ({ body: { email: EMAIL, password: PASSWORD } })],
  requestSignInCode: [EVERYONE, () => ({ body: { email } })],
  signInWithCode: [
    EVERYONE,
    ({ credentials }) => ({ body: { email: EMAIL, code: credentials.signInCode } }),
  ],
  rotateRefreshToken: [
    EVERYONE,
    ({ credentials: { refreshToken } }) => ({ body: { refreshToken } }),
  ],
  revokeLogin: [EVERYONE, ({ credentials: { refreshToken } }) => ({ body: { refreshToken } })],

  getMe: [SIGNED_IN],
  updateMe: [SIGNED_IN, () => ({ body: { displayName: 'Oksana' } })],
  changePassword: [SIGNED_IN, () => ({ body: { newPassword: PASSWORD } })],
  correctEmail: [SIGNED_IN, () => ({ body: { email } })],
  resendVerificationCode: [SIGNED_IN],
  verifyEmail: [SIGNED_IN, (_records, user) => ({ body: { code: user?.verificationCode } })],
  setProfilePhoto: [SIGNED_IN, () => ({ file: PHOTO_FILE })],
  deleteProfilePhoto: [SIGNED_IN],
  exportPersonalData: [SIGNED_IN],
  previewAccountDeletion: [SIGNED_IN],
  deleteMe: [SIGNED_IN, () => ({}), deleteOwnedClubs],

  listParticipants: [SIGNED_IN],
  createParticipant: [SIGNED_IN, () => ({ body: { name: 'Marko', birthDate: '2018-02-03' } })],
  updateParticipant: [GUARDIAN, targetRecord('child', { body: { name: 'Marko' } })],
  deleteParticipant: [GUARDIAN, targetRecord('unenrolledChild')],
  listGuardians: [GUARDIAN, targetRecord('child')],
  removeGuardian: [
    GUARDIAN,
    ({ child, secondGuardian }) => ({ params: { id: child.id, userId: secondGuardian.id } }),
  ],
};
