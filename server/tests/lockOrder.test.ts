import { expect, it, onTestFinished, vi } from 'vitest';

import { patchGroup } from './support/clubFactories.js';
import { createInvitation } from './support/enrollmentFactories.js';
import { createClub, createParticipant, createSession, createUser } from './support/factories.js';
import { waitForBlockedQuery } from './support/polling.js';
import { createScheduledGroup } from './support/scheduleFactories.js';
import { requestAs, testServer } from './support/testServer.js';
import { runInTransaction } from '../src/config/context.js';
import { lockClub } from '../src/services/locks.js';

/**
 * Locks a row of `heldTable` until `request` waits for it, and returns how many rows of
 * `laterTable` the request has locked by then. Any such row can cause a deadlock.
 */
async function countEarlyLocks({ heldTable, heldId, laterTable }, request) {
  const { pool } = testServer.context;
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  await client.query(`select from ${heldTable} where id = $1 for update`, [heldId]);

  async function countAndRelease() {
    await waitForBlockedQuery(client);
    const allRows = await client.query(`select from ${laterTable}`);
    const unlockedRows = await client.query(`select from ${laterTable} for update skip locked`);
    await client.query('rollback');
    return allRows.rowCount - unlockedRows.rowCount;
  }

  const [lockCount] = await Promise.all([countAndRelease(), request]);
  return lockCount;
}

function acceptInvitation(user, code) {
  return requestAs(user).post('/invitations/accept').send({ code }).expect(204);
}

it('locks the user before the club when an invitation is accepted', async () => {
  const club = await createClub();
  const { code } = await createInvitation(club.owner, 'coach', club);
  const user = await createUser();
  const locks = { heldTable: 'users', heldId: user.id, laterTable: 'clubs' };

  expect(await countEarlyLocks(locks, acceptInvitation(user, code))).toBe(0);
});

it('locks the participant before its guardian invitation', async () => {
  const participant = await createParticipant();
  const { code } = await createInvitation(participant.guardian, 'guardian', participant);
  const locks = { heldTable: 'participants', heldId: participant.id, laterTable: 'invitations' };

  expect(await countEarlyLocks(locks, acceptInvitation(await createUser(), code))).toBe(0);
});

it('locks sessions in id order when their slot is deleted', async () => {
  const group = await createScheduledGroup();
  const session = await createSession(group, {
    id: '00000000-0000-4000-8000-000000000000',
    slotId: group.slots[0].id,
    slotDate: '2027-06-07',
    date: '2027-06-07',
  });
  const locks = { heldTable: 'sessions', heldId: session.id, laterTable: 'sessions' };

  expect(await countEarlyLocks(locks, patchGroup(group, { slots: [] }).expect(200))).toBe(0);
});

it('repeats a transaction that PostgreSQL rolled back for a deadlock', async () => {
  const firstClub = await createClub();
  const secondClub = await createClub();
  let heldLockCount = 0;

  function lockInOrder(earlierClub, laterClub) {
    return runInTransaction(testServer.context, async (context) => {
      await lockClub(context, earlierClub.id);
      heldLockCount += 1;
      await vi.waitUntil(() => heldLockCount >= 2, { timeout: 10_000 });
      return (await lockClub(context, laterClub.id)).id;
    });
  }

  const lockedIds = await Promise.all([
    lockInOrder(firstClub, secondClub),
    lockInOrder(secondClub, firstClub),
  ]);

  expect(lockedIds).toEqual([secondClub.id, firstClub.id]);
});
