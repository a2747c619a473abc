import { createGroup, createMembership } from './factories.js';
import { requestAs, testServer, TODAY } from './testServer.js';
import { monthlyChargeJob } from '../../src/workers/monthlyChargeJob.js';

// These act over HTTP as the owner of the membership's club.

export async function createPerVisitMembership(values = {}) {
  const group = await createGroup({ priceUnit: 'visit', priceMinor: 20_000 });
  return createMembership({ group, ...values });
}

export function postAsCoach(membership, path, body = undefined) {
  return requestAs(membership.club.owner).post(path).send(body);
}

export function postCharge(membership, values = {}) {
  return postAsCoach(membership, '/charges', {
    membershipId: membership.id,
    description: 'Tournament fee',
    amountMinor: 50_000,
    dueDate: TODAY,
    ...values,
  });
}

export function postPayment(membership, values = {}) {
  return postAsCoach(membership, '/payments', {
    membershipId: membership.id,
    amountMinor: 50_000,
    paymentDate: TODAY,
    method: 'cash',
    ...values,
  });
}

export function postPass(membership, passType, values = {}) {
  return postAsCoach(membership, '/passes', {
    membershipId: membership.id,
    passTypeId: passType.id,
    validFrom: TODAY,
    ...values,
  });
}

export function patchAsCoach(membership, path, body) {
  return requestAs(membership.club.owner).patch(path).send(body).expect(200);
}

export function putMarks(membership, marks) {
  return requestAs(membership.club.owner).put('/attendance').send({ marks }).expect(200);
}

/** Returns a mark that is later than every mark built before it. */
export function buildMark(membership, session, mark = 'present') {
  const { clock } = testServer.context;
  clock.advanceSeconds(1);
  return { sessionId: session.id, membershipId: membership.id, mark, markedAt: clock.getNow() };
}

export function markSession(membership, session, mark = 'present') {
  return putMarks(membership, [buildMark(membership, session, mark)]);
}

export async function getFinance(membership, user = membership.club.owner) {
  const response = await requestAs(user).get(`/memberships/${membership.id}/finance`).expect(200);
  return response.body;
}

export function runMonthlyJobAt(instant) {
  testServer.context.clock.setNow(instant);
  return monthlyChargeJob.run(testServer.context);
}

/** The member joins in mid-March, so April is the first month to bill. */
export function createMidMarchMembership(values = {}) {
  return createMembership({ joinDate: '2027-03-05', ...values });
}

export function updateMembershipAt(instant, membership, changes) {
  testServer.context.clock.setNow(instant);
  return patchAsCoach(membership, `/memberships/${membership.id}`, changes);
}
