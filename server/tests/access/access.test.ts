import { difference } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { EVERYONE } from './support/actors.js';
import { setUpFixture } from './support/fixture.js';
import { OPERATIONS, sendOperation } from './support/operations.js';
import { findLeakedValues, listPrivateValues } from './support/privateValues.js';
import { runWithRollback } from './support/rollback.js';
import { ACCESS_ROWS } from './tables/index.js';

const fixture = setUpFixture();

function sendAs(actor, { operation, buildInput }) {
  const user = fixture.users[actor];
  return sendOperation(operation, user, buildInput(fixture.records, user));
}

async function expectRefusal(actor, row) {
  const response = await sendAs(actor, row);
  expect.soft(response.status, actor).toBeOneOf([actor === 'anonymous' ? 401 : 403, 404]);
  expect.soft(findLeakedValues(fixture, actor, response), actor).toEqual([]);
}

async function expectSuccess(actor, row) {
  await row.prepareUser?.(fixture.users[actor]);
  const response = await sendAs(actor, row);
  expect.soft(response.status, `${actor}: ${response.body.detail}`).toBeOneOf([200, 201, 204]);
  expect.soft(findLeakedValues(fixture, actor, response), actor).toEqual([]);
}

describe('access tables', () => {
  it('have a row for every operation in openapi.json', () => {
    const coveredIds = ACCESS_ROWS.map(({ operation }) => operation.operationId);

    expect(difference(Object.keys(OPERATIONS), coveredIds)).toEqual([]);
  });

  it.each(['guardian', 'owner'])(
    'return to the %s every private value that they may read',
    async (actor) => {
      const readRows = ACCESS_ROWS.filter(({ operation }) => operation.method === 'get');

      const responses = await Promise.all(readRows.map((row) => sendAs(actor, row)));

      const responseText = responses.map(({ text }) => text).join();
      const missingValues = listPrivateValues(fixture).filter(
        ({ value, readers }) => readers.includes(actor) && !responseText.includes(value),
      );
      expect(missingValues).toEqual([]);
    },
  );
});

describe('operations', () => {
  for (const row of ACCESS_ROWS) {
    it(`${row.name} admits exactly ${row.allowedActors.join(', ')}`, async () => {
      const refusedActors = difference(EVERYONE, row.allowedActors);
      for (const actor of refusedActors) await expectRefusal(actor, row);
      expect(await fixture.listChangedTables()).toEqual([]);

      for (const actor of row.allowedActors) await runWithRollback(() => expectSuccess(actor, row));
    });
  }
});
