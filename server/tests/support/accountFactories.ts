import { insertRow } from './factories.js';
import { requestAnonymously, testServer } from './testServer.js';
import { invitations } from '../../src/models/invitations.js';

export const EMAIL = 'iryna@example.com';
export const PASSWORD = 'first-password';

export function requestWithTokens({ accessToken }) {
  return requestAnonymously().auth(accessToken, { type: 'bearer' });
}

export function getLatestCode(email = EMAIL) {
  const message = testServer.context.mailer.sentMessages.findLast(({ to }) => to === email);
  return message.text.match(/\d{6}/)[0];
}

export function createIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export function signUp(values = {}) {
  return requestAnonymously()
    .post('/auth/signup')
    .send({ email: EMAIL, password: PASSWORD, displayName: 'Iryna Melnyk', ...values });
}

export async function createUnverifiedAccount(values = {}) {
  return (await signUp(values).expect(201)).body;
}

export async function createVerifiedAccount() {
  const account = await createUnverifiedAccount();
  await verifyEmail(account, getLatestCode()).expect(200);
  return account;
}

export function verifyEmail(account, code) {
  return requestWithTokens(account).post('/me/email/verify').send({ code });
}

export function signInWithPassword(values = {}) {
  return requestAnonymously()
    .post('/auth/login')
    .send({ email: EMAIL, password: PASSWORD, ...values });
}

export function requestCode(email = EMAIL) {
  return requestAnonymously().post('/auth/code/request').send({ email });
}

export function submitCode(code, values = {}) {
  return requestAnonymously()
    .post('/auth/code/verify')
    .send({ email: EMAIL, code, ...values });
}

export async function signInWithCode(values = {}) {
  await requestCode().expect(204);
  return (await submitCode(getLatestCode(), values).expect(200)).body;
}

export function refreshTokens({ refreshToken }) {
  return requestAnonymously().post('/auth/refresh').send({ refreshToken });
}

export function createGuardianInvitation({ id, guardian }) {
  return insertRow(invitations, {
    kind: 'guardian',
    codeHash: id,
    participantId: id,
    createdBy: guardian.id,
    expiresAt: new Date('2027-04-01'),
  });
}
