import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { attendance } from '../../src/models/attendance.js';
import { paymentAllocations, payments } from '../../src/models/finance.js';
import { createPassType, createSession } from '../support/factories.js';
import {
  buildMark,
  createPerVisitMembership,
  getFinance,
  postAsCoach,
  postCharge,
  postPass,
  postPayment,
  putMarks,
} from '../support/financeFactories.js';
import { testServer } from '../support/testServer.js';

const SEED = 20_270_310;
const RUN_COUNT = 25;
const TEST_TIMEOUT_MS = 180_000;
const SESSION_DATES = ['2027-03-01', '2027-03-03', '2027-03-05', '2027-03-08', '2027-03-10'];

const index = fc.nat(50);
const amountMinor = fc.integer({ min: 1, max: 90_000 });
const date = fc.constantFrom(...SESSION_DATES);
const mark = fc.constantFrom('present', 'present', 'absent', 'excused');

function selectItem(items, itemIndex) {
  return items[itemIndex % items.length];
}

/** Sends a write and keeps it for `replayWrite`. */
async function sendWrite(model, sendRequest) {
  model.writes.push(sendRequest);
  await sendRequest();
}

function sendAction(model, path) {
  return sendWrite(model, () => postAsCoach(model.membership, path).expect(200));
}

function sendMark(model, session, newMark) {
  const marks = [buildMark(model.membership, session, newMark)];
  model.marksBySession.set(session, newMark);
  return sendWrite(model, () => putMarks(model.membership, marks));
}

const OPERATIONS = {
  addCharge(model, step) {
    const values = { id: randomUUID(), amountMinor: step.amountMinor, dueDate: step.date };
    return sendWrite(model, () => postCharge(model.membership, values).expect(201));
  },
  recordPayment(model, step) {
    const charge = selectItem([undefined, ...model.finance.charges], step.index);
    const values = { id: randomUUID(), amountMinor: step.amountMinor, chargeId: charge?.id };
    model.amountsByPaymentId.set(values.id, values.amountMinor);
    return sendWrite(model, () => postPayment(model.membership, values).expect(201));
  },
  async voidPayment(model, step) {
    const paymentId = selectItem([...model.amountsByPaymentId.keys()], step.index);
    if (model.amountsByPaymentId.delete(paymentId))
      await sendAction(model, `/payments/${paymentId}/void`);
  },
  async cancelCharge(model, step) {
    const charge = selectItem(
      model.finance.charges.filter(({ status }) => status !== 'cancelled'),
      step.index,
    );
    if (!charge) return;
    model.waivedSessionIds.add(charge.sessionId);
    await sendAction(model, `/charges/${charge.id}/cancel`);
  },
  sellPass(model, step) {
    const values = { id: randomUUID(), validFrom: step.date };
    return sendWrite(model, () => postPass(model.membership, model.passType, values).expect(201));
  },
  async cancelPass(model, step) {
    const pass = selectItem(model.finance.passes, step.index);
    if (pass) await sendAction(model, `/passes/${pass.id}/cancel`);
  },
  markSession: (model, step) => sendMark(model, selectItem(model.sessions, step.index), 'present'),
  async correctMark(model, step) {
    const session = selectItem([...model.marksBySession.keys()], step.index);
    if (session) await sendMark(model, session, step.mark);
  },
  async replayWrite(model, step) {
    await selectItem(model.writes, step.index)?.();
    expect(await getFinance(model.membership)).toEqual(model.finance);
  },
};

async function assertMoneyInvariants({ membership, finance, amountsByPaymentId }) {
  const allocations = await testServer.context.database
    .select({
      paymentId: payments.id,
      chargeId: paymentAllocations.chargeId,
      amountMinor: paymentAllocations.amountMinor,
    })
    .from(paymentAllocations)
    .innerJoin(payments, eq(payments.id, paymentAllocations.paymentId))
    .where(eq(payments.membershipId, membership.id));
  const sumAmounts = (rows, isIncluded) => sumBy(rows.filter(isIncluded), (row) => row.amountMinor);

  const chargedMinor = sumAmounts(finance.charges, ({ status }) => status !== 'cancelled');
  expect(finance.balanceMinor).toBe(sum([...amountsByPaymentId.values()]) - chargedMinor);
  // Credit and an unpaid charge never coexist.
  expect(sumBy(finance.charges, (charge) => charge.remainingMinor)).toBe(
    Math.max(0, -finance.balanceMinor),
  );
  for (const charge of finance.charges) {
    expect(sumAmounts(allocations, ({ chargeId }) => chargeId === charge.id)).toBe(
      charge.paidMinor,
    );
    expect(charge.paidMinor).toBeLessThanOrEqual(
      charge.status === 'cancelled' ? 0 : charge.amountMinor,
    );
    expect(charge.status === 'paid').toBe(charge.paidMinor === charge.amountMinor);
  }
  for (const { paymentId } of allocations) {
    expect(
      sumAmounts(allocations, (allocation) => allocation.paymentId === paymentId),
    ).toBeLessThanOrEqual(amountsByPaymentId.get(paymentId) ?? 0);
  }
}

async function assertVisitInvariants({ membership, finance, marksBySession, waivedSessionIds }) {
  const storedMarks = await testServer.context.database
    .select()
    .from(attendance)
    .where(eq(attendance.membershipId, membership.id));

  for (const pass of finance.passes) {
    const usedVisitCount = storedMarks.filter(({ passId }) => passId === pass.id).length;
    expect(pass.visitsLeft + usedVisitCount).toBe(pass.visits);
  }
  // Exactly one pass or charge pays for each visit that the coach did not waive.
  for (const [{ id }, sessionMark] of marksBySession) {
    const passUses = storedMarks.filter(({ sessionId, passId }) => sessionId === id && passId);
    const visitCharges = finance.charges.filter(
      ({ sessionId, status }) => sessionId === id && status !== 'cancelled',
    );
    const isBillable = sessionMark === 'present' && !waivedSessionIds.has(id);
    expect(passUses.length + visitCharges.length).toBe(isBillable ? 1 : 0);
  }
}

async function createModel() {
  const membership = await createPerVisitMembership();
  return {
    membership,
    passType: await createPassType(membership.group, {
      visits: 2,
      validDays: 6,
      priceMinor: 35_000,
    }),
    sessions: await Promise.all(
      SESSION_DATES.map((sessionDate) => createSession(membership.group, { date: sessionDate })),
    ),
    finance: await getFinance(membership),
    amountsByPaymentId: new Map(),
    marksBySession: new Map(),
    waivedSessionIds: new Set(),
    writes: [],
  };
}

it(
  'keeps the ledger’s invariants after every step of random operation sequences',
  async () => {
    const operationName = fc.constantFrom('markSession', ...Object.keys(OPERATIONS));
    const stepSequences = fc.array(fc.record({ operationName, index, amountMinor, date, mark }), {
      minLength: 20,
      maxLength: 30,
    });

    await fc.assert(
      fc.asyncProperty(stepSequences, async (steps) => {
        const model = await createModel();
        for (const step of steps) {
          await OPERATIONS[step.operationName](model, step);
          model.finance = await getFinance(model.membership);
          await assertMoneyInvariants(model);
          await assertVisitInvariants(model);
        }
      }),
      { seed: SEED, numRuns: RUN_COUNT, unbiased: true },
    );
  },
  TEST_TIMEOUT_MS,
);
