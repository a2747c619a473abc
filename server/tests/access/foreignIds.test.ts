import { flattenObject } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { setUpFixture } from './support/fixture.js';
import { replaceField, sendOperation } from './support/operations.js';
import { findLeakedValues } from './support/privateValues.js';
import { ACCESS_ROWS } from './tables/index.js';
import { idSchema } from '../../src/schemas/common.js';

const REFUSAL_STATUSES = [403, 404, 422];

/** Ids for which any published club is valid. */
const PUBLIC_IDS = ['getClub params.id', 'createApplication body.groupId'];

/** Ids that match nothing instead of causing a refusal: filters, batch items, repeatable deletes. */
const UNMATCHED_IDS = [
  'getDashboard query.clubId',
  'listAnnouncements query.clubId',
  'getAbsenceOverview query.sessionId',
  'previewLessons for a move query.movedLessonId',
  'previewImport body.options.groupAssignments.0.groupId',
  'recordAttendance body.marks.0.membershipId',
  'removeCoach params.userId',
  'removeGuardian params.userId',
];

/** The record whose id each operation accepts from the client as an idempotency key. */
const CLIENT_ID_RECORDS = {
  addStudent: 'unclaimedMembership',
  createMembership: 'membership',
  createSession: 'session',
  createCharge: 'charge',
  recordPayment: 'payment',
  sellPass: 'pass',
  createPackage: 'lessonPackage',
  createLesson: 'lesson',
  createAnnouncement: 'announcement',
  createPaymentNotice: 'paymentNotice',
};

const fixture = setUpFixture();

/** Returns the path of each id in a row's input, with the other club's equivalent id. */
function listForeignIds({ name, buildInput }) {
  const { params, query, body } = buildInput(fixture.foreignRecords);
  return Object.entries(flattenObject({ params, query, body })).filter(
    ([path, value]) => idSchema.safeParse(value).success && !PUBLIC_IDS.includes(`${name} ${path}`),
  );
}

async function expectNoEffect({ name, operation, allowedActors, buildInput }, path, foreignId) {
  const label = `${name} ${path}`;
  const actor = allowedActors.at(-1);
  const input = replaceField(buildInput(fixture.records), path, foreignId);

  const response = await sendOperation(operation, fixture.users[actor], input);

  const changedTables = await fixture.listChangedTables();
  expect
    .soft(response.status, label)
    .toBeOneOf(UNMATCHED_IDS.includes(label) ? [200, 204] : REFUSAL_STATUSES);
  expect.soft(findLeakedValues(fixture, actor, response), label).toEqual([]);
  expect.soft(changedTables, label).toEqual([]);
  if (changedTables.length > 0) await fixture.restoreRows();
}

describe('an id of another club in an otherwise valid request', () => {
  it('changes and reveals nothing in any path, query or body', async () => {
    expect.hasAssertions();
    for (const row of ACCESS_ROWS) {
      for (const [path, foreignId] of listForeignIds(row))
        await expectNoEffect(row, path, foreignId);
    }
  });

  it.each(Object.entries(CLIENT_ID_RECORDS))(
    'is refused as the idempotency key of %s',
    async (rowName, recordName) => {
      const row = ACCESS_ROWS.find(({ name }) => name === rowName);

      await expectNoEffect(row, 'body.id', fixture.foreignRecords[recordName].id);
    },
  );
});
