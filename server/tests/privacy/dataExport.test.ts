import { omit } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createCharge, createMembership } from '../support/factories.js';
import { createFamilyWithHistory, PERSONAL_VALUES } from '../support/privacyFactories.js';
import { requestAs } from '../support/testServer.js';

const EXPORTED_VALUES = Object.values(omit(PERSONAL_VALUES, ['deviceToken', 'studentHash']));

async function findExportedValues(user, values) {
  const { text } = await requestAs(user).get('/me/export').expect(200);
  return values.filter((value) => text.includes(value));
}

describe('GET /me/export', () => {
  it("returns a JSON file with the family's records", async () => {
    const { parent } = await createFamilyWithHistory();

    const response = await requestAs(parent).get('/me/export').expect(200);

    expect(response.headers['content-disposition']).toBe('attachment; filename=gurtok-data.json');
    expect(response.body).toMatchObject({
      memberships: [{ clubName: 'Dnipro Swim School', groupName: 'Dolphins' }],
      attendance: [{ mark: 'present' }],
      payments: [{ amountMinor: 30_000 }],
    });
    expect(await findExportedValues(parent, EXPORTED_VALUES)).toEqual(EXPORTED_VALUES);
  });

  it("omits a family's data from another family's and the coach's files", async () => {
    const { club } = await createFamilyWithHistory();
    const otherMembership = await createMembership({ club });
    await createCharge(otherMembership, { createdBy: club.owner.id });

    const values = [...EXPORTED_VALUES, club.owner.id];
    expect(await findExportedValues(otherMembership.guardian, values)).toEqual([]);
    expect(await findExportedValues(club.owner, EXPORTED_VALUES)).toEqual([]);
  });
});
