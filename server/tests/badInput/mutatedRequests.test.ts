import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createMutationArbitrary, listFields } from './mutations.js';
import { setUpFixture } from '../access/support/fixture.js';
import { replaceField, sendOperation } from '../access/support/operations.js';
import { runWithRollback } from '../access/support/rollback.js';
import { ACCESS_ROWS } from '../access/tables/index.js';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 20_270_310);
const RUNS_PER_FIELD = Number(process.env.BAD_INPUT_RUNS_PER_FIELD ?? 5);

const fixture = setUpFixture();

describe('a valid request with one or two mutated fields', () => {
  for (const [rowIndex, { name, operation, allowedActors, buildInput }] of ACCESS_ROWS.entries()) {
    const fields = listFields(operation);
    if (fields.length === 0) continue;
    const runCount = fields.length * RUNS_PER_FIELD;

    it(`gets no 5xx from ${name} in ${runCount} runs`, async () => {
      const user = fixture.users[allowedActors.at(-1)];
      const validInput = buildInput(fixture.records, user);
      const recordIds = Object.values(fixture.records).flatMap(({ id }) => id ?? []);
      const mutation = createMutationArbitrary(fields, validInput, recordIds);

      const property = fc.asyncProperty(
        fc.array(mutation, { minLength: 1, maxLength: 2 }),
        async (mutations) => {
          const input = mutations.reduce(
            (result, [path, value]) => replaceField(result, path, value),
            validInput,
          );
          const response = await runWithRollback(() => sendOperation(operation, user, input));
          // Rate limits are counted outside the transaction.
          if (response.status === 429) await fixture.restoreRows();
          expect(response.status).toBeLessThan(500);
        },
      );

      await fc.assert(property, { seed: SEED + rowIndex, numRuns: runCount, unbiased: true });
    });
  }
});
