import { beforeEach } from 'vitest';

import { createClubRecords, createNamedUser } from './clubRecords.js';
import { createSnapshot } from './snapshot.js';
import {
  createVerifiedAccount,
  getLatestCode,
  requestCode,
  requestWithTokens,
} from '../../support/accountFactories.js';
import { createInvitation } from '../../support/enrollmentFactories.js';
import { createClub } from '../../support/factories.js';
import { createPlaces } from '../../support/placeFactories.js';
import { NOW, requestAs, testServer } from '../../support/testServer.js';

/** A code of this age is still valid at `NOW`, and a new one can already be requested. */
const CODE_AGE_SECONDS = 120;

/** Secrets that are unrelated to every actor, for operations that a secret authorizes. */
async function createCredentials() {
  const account = await createVerifiedAccount();
  const subscription = await requestWithTokens(account).post('/me/calendar');
  const club = await createClub();
  await requestCode().expect(204);
  return {
    refreshToken: account.refreshToken,
    signInCode: getLatestCode(),
    invitationCode: (await createInvitation(club.owner, 'coach', club)).code,
    calendarToken: subscription.body.url.split('/').at(-2),
  };
}

async function createFixture() {
  const { clock, pool } = testServer.context;
  clock.advanceSeconds(-CODE_AGE_SECONDS);
  await createPlaces([{ placeType: 'city', name: 'Київ' }, { name: 'вулиця Хрещатик' }]);
  const credentials = await createCredentials();
  const records = { ...(await createClubRecords('Own')), credentials };
  const foreignRecords = { ...(await createClubRecords('Foreign')), credentials };
  const users = {
    stranger: await createNamedUser('Stranger'),
    otherFamily: records.otherMembership.guardian,
    guardian: records.guardian,
    formerMember: records.formerMembership.guardian,
    otherClubCoach: foreignRecords.owner,
    coach: records.coach,
    owner: records.owner,
  };
  for (const user of Object.values(users)) {
    await requestAs(user).post('/me/email/code').expect(204);
    user.verificationCode = getLatestCode(user.email);
  }
  clock.setNow(NOW);
  return { records, foreignRecords, users, ...(await createSnapshot(pool)) };
}

/**
 * Starts each test of the calling file with two clubs of the same structure: `records`, which the
 * actors are related to, and `foreignRecords`. The result is filled before the first test.
 */
export function setUpFixture() {
  const fixture = {};
  beforeEach(async () => {
    if (fixture.records) await fixture.restoreRows();
    else Object.assign(fixture, await createFixture());
  });
  return fixture;
}
