import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { setUpFixture } from './support/fixture.js';
import { replaceField, sendOperation } from './support/operations.js';
import { ACCESS_ROWS } from './tables/index.js';
import { listFields } from '../badInput/mutations.js';
import { listTableNames } from '../support/tables.js';
import { testServer } from '../support/testServer.js';

const fixture = setUpFixture();

function acceptsClientId({ operation }) {
  return listFields(operation).some(({ path }) => path === 'body.id');
}

async function countRowsByTable() {
  const { pool } = testServer.context;
  const counts = (await listTableNames(pool))
    .filter((name) => name !== 'rate_limits')
    .map((name) => `(select count(*) from ${name}) as ${name}`);
  return (await pool.query(`select ${counts.join(', ')}`)).rows[0];
}

describe('a create that is repeated with the same client-generated id', () => {
  it.each(ACCESS_ROWS.filter(acceptsClientId))(
    'succeeds and adds no row in $name',
    async ({ operation, allowedActors, buildInput }) => {
      const user = fixture.users[allowedActors.at(-1)];
      const input = replaceField(buildInput(fixture.records), 'body.id', randomUUID());
      const firstResponse = await sendOperation(operation, user, input).expect(201);
      const rowCounts = await countRowsByTable();

      const repeatedResponse = await sendOperation(operation, user, input);

      expect(repeatedResponse.body).toEqual(firstResponse.body);
      expect(await countRowsByTable()).toEqual(rowCounts);
    },
  );
});
