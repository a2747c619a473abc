import { describe, expect, it } from 'vitest';

import { seedEmptyDatabase } from '../../dev/seed/index.js';
import { clubs } from '../../src/models/clubs.js';
import { payments } from '../../src/models/finance.js';
import { requestWithTokens, signInWithPassword } from '../support/accountFactories.js';
import { createUser } from '../support/factories.js';
import { listRows } from '../support/tables.js';
import { testServer } from '../support/testServer.js';

const SEED_TIMEOUT_MS = 180_000;

describe('seedEmptyDatabase', () => {
  it.each([
    ['Monday the 1st at 00:05 in Kyiv', '2027-02-28T22:05:00Z', '2027-03-01'],
    ['Sunday the 31st at 23:55, after a clock change', '2027-10-31T21:55:00Z', '2027-10-31'],
  ])(
    'loads a sample family and no future payment on %s',
    async (_description, instant, today) => {
      testServer.context.clock.setNow(instant);

      await seedEmptyDatabase(testServer.context);

      const credentials = { email: 'parent@gurtok.example', password: 'gurtok-dev' };
      const { body: tokens } = await signInWithPassword(credentials).expect(200);
      const { body } = await requestWithTokens(tokens).get('/me/memberships').expect(200);
      expect(body.items).toContainEqual(
        expect.objectContaining({ participantName: 'Софія Мельник', status: 'active' }),
      );
      expect((await listRows(payments)).filter(({ paymentDate }) => paymentDate > today)).toEqual(
        [],
      );
    },
    SEED_TIMEOUT_MS,
  );

  it('loads nothing into a database that has a user', async () => {
    await createUser();

    await seedEmptyDatabase(testServer.context);

    expect(await listRows(clubs)).toEqual([]);
  });
});
