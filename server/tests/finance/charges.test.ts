import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createCharge, createGroup, createMembership } from '../support/factories.js';
import { getFinance, postAsCoach, postCharge, postPayment } from '../support/financeFactories.js';
import { requestAs, TODAY } from '../support/testServer.js';

const COSTUME_CHARGE = { description: 'Costume', amountMinor: 85_000, dueDate: TODAY };

describe('POST /charges', () => {
  it('returns a due charge with the name of the coach who entered it', async () => {
    const response = await postCharge(await createMembership());

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      description: 'Tournament fee',
      amountMinor: 50_000,
      status: 'due',
      paidAt: null,
      method: null,
      createdByName: 'Olena Koval',
    });
  });

  it('creates one charge when an id is repeated in parallel', async () => {
    const membership = await createMembership();
    const id = randomUUID();

    await Promise.all(Array.from({ length: 8 }, () => postCharge(membership, { id }).expect(201)));

    expect((await getFinance(membership)).charges).toMatchObject([{ id }]);
  });

  it('returns 422 for the id of another club’s charge', async () => {
    const otherCharge = await createCharge(await createMembership());

    const response = await postCharge(await createMembership(), { id: otherCharge.id });

    expect([response.status, response.body.code]).toEqual([422, 'record_id_in_use']);
  });
});

describe.each([
  ['POST /charges', postCharge],
  ['POST /payments', postPayment],
])('the amount of %s', (_route, postRecord) => {
  it.each([
    [0, 'Enter an amount above zero'],
    [-100, 'Enter an amount above zero'],
    [1_000_000_000, 'The amount is too large'],
    [1_234.5, 'Enter an amount with at most two decimals'],
  ])('gets a field error when it is %d', async (amountMinor, expectedMessage) => {
    const response = await postRecord(await createMembership(), { amountMinor });

    expect([response.status, response.body.fieldErrors]).toEqual([
      422,
      { amountMinor: expectedMessage },
    ]);
  });
});

describe('POST /groups/:id/charges', () => {
  it('charges the active members only', async () => {
    const activeMember = await createMembership();
    const pausedMember = await createMembership({ group: activeMember.group, status: 'paused' });

    await postAsCoach(activeMember, `/groups/${activeMember.groupId}/charges`, COSTUME_CHARGE);

    expect((await getFinance(activeMember)).balanceMinor).toBe(-85_000);
    expect((await getFinance(pausedMember)).balanceMinor).toBe(0);
  });

  it('charges each member once when an id is repeated in parallel', async () => {
    const membership = await createMembership();
    await createMembership({ group: membership.group });
    const body = { ...COSTUME_CHARGE, id: randomUUID() };
    const sendRequest = () =>
      postAsCoach(membership, `/groups/${membership.groupId}/charges`, body);

    const responses = await Promise.all([sendRequest(), sendRequest()]);

    expect(responses.map((response) => response.body.chargeCount)).toEqual([2, 2]);
    expect((await getFinance(membership)).balanceMinor).toBe(-85_000);
  });

  it('returns 422 for a group without active members', async () => {
    const group = await createGroup();

    const response = await requestAs(group.club.owner)
      .post(`/groups/${group.id}/charges`)
      .send(COSTUME_CHARGE);

    expect([response.status, response.body.code]).toEqual([422, 'charge_group_empty']);
  });
});

describe('POST /charges/:id/cancel', () => {
  it('turns the payments of a paid charge into credit', async () => {
    const membership = await createMembership();
    const charge = await createCharge(membership);
    await postPayment(membership);

    await postAsCoach(membership, `/charges/${charge.id}/cancel`);

    expect(await getFinance(membership)).toMatchObject({
      balanceMinor: 50_000,
      charges: [{ status: 'cancelled', paidMinor: 0, paidAt: null }],
    });
  });

  it('reallocates its payments to another unpaid charge', async () => {
    const membership = await createMembership();
    const charge = await createCharge(membership);
    await createCharge(membership, { amountMinor: 30_000 });
    await postPayment(membership);

    await postAsCoach(membership, `/charges/${charge.id}/cancel`);

    expect((await getFinance(membership)).charges).toMatchObject([
      { status: 'cancelled' },
      { status: 'paid' },
    ]);
  });

  it('records who cancelled the charge', async () => {
    const membership = await createMembership();
    const charge = await createCharge(membership);

    await postAsCoach(membership, `/charges/${charge.id}/cancel`);

    const response = await requestAs(membership.guardian).get(`/charges/${charge.id}`);
    expect(response.body.cancelledByName).toBe('Olena Koval');
  });
});

describe('GET /charges/:id', () => {
  it('lists the payments with the part that each allocated', async () => {
    const membership = await createMembership();
    const charge = await createCharge(membership);
    await postPayment(membership, { amountMinor: 20_000 });
    await postPayment(membership, { amountMinor: 100_000 });

    const response = await requestAs(membership.guardian).get(`/charges/${charge.id}`);

    expect(response.body.payments).toMatchObject([
      { amountMinor: 20_000, allocatedMinor: 20_000, recordedByName: 'Olena Koval' },
      { amountMinor: 100_000, allocatedMinor: 30_000, recordedByName: 'Olena Koval' },
    ]);
  });

  it('returns a bank transfer for the unpaid part that names the child', async () => {
    const membership = await createMembership();
    const charge = await createCharge(membership);
    await postPayment(membership, { amountMinor: 20_000 });

    const response = await requestAs(membership.guardian).get(`/charges/${charge.id}`);

    expect(response.body.bankTransfer).toEqual({
      iban: 'UA213223130000026007233566001',
      amountMinor: 30_000,
      purpose: 'Tournament fee, Sofia Melnyk',
    });
  });
});

describe('GET /memberships/:id/charges', () => {
  it('pages the paid charges and omits the due ones', async () => {
    const membership = await createMembership();
    await Promise.all(
      Array.from({ length: 33 }, () => createCharge(membership, { amountMinor: 100 })),
    );
    await postPayment(membership, { amountMinor: 3_200 });
    const getPage = (query) =>
      requestAs(membership.guardian).get(`/memberships/${membership.id}/charges`).query(query);

    const { body: firstPage } = await getPage({});
    const { body: secondPage } = await getPage({ cursor: firstPage.nextCursor });

    expect([firstPage.items.length, secondPage.items.length, secondPage.nextCursor]).toEqual([
      30,
      2,
      null,
    ]);
  });
});
