import { createMembership, createParticipant, createSession, insertRow } from './factories.js';
import { NOW, requestAs, testServer } from './testServer.js';
import { attendance } from '../../src/models/attendance.js';

/** Creates a session whose sheet has one student. */
export async function createSheet(sessionValues = {}, membershipValues = {}) {
  const membership = await createMembership(membershipValues);
  const session = await createSession(membership.group, sessionValues);
  return { membership, session, group: membership.group, coach: membership.club.owner };
}

export async function createNamedMembership(name, values) {
  return createMembership({ participant: await createParticipant({ name }), ...values });
}

export function createMarkInput({ session, membership }, mark, markedAt = NOW) {
  return { sessionId: session.id, membershipId: membership.id, mark, markedAt };
}

/** Sends one mark as `sheet.coach` and returns its result. */
export async function sendMark(sheet, mark, markedAt = NOW) {
  const marks = [createMarkInput(sheet, mark, markedAt)];
  const { body } = await requestAs(sheet.coach).put('/attendance').send({ marks }).expect(200);
  return body.results[0];
}

export async function fetchSheet({ coach, session }) {
  const { body } = await requestAs(coach).get(`/sessions/${session.id}/attendance`).expect(200);
  return body;
}

export async function fetchSavedMark(sheet) {
  return (await fetchSheet(sheet)).items[0].mark;
}

/** Inserts one marked session for each entry of `marksByDate`. */
export async function createMarkHistory(membership, marksByDate, sessionValues = {}) {
  for (const [date, mark] of Object.entries(marksByDate)) {
    const session = await createSession(membership.group, {
      date,
      status: 'held',
      ...sessionValues,
    });
    await insertMark(session, membership, mark);
  }
}

export function insertMark(session, membership, mark) {
  return insertRow(attendance, {
    sessionId: session.id,
    membershipId: membership.id,
    mark,
    markedAt: testServer.context.clock.getNow(),
  });
}
