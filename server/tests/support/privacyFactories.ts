import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { createInvitation, SIGNATURE_INPUT } from './enrollmentFactories.js';
import { createGroup, createPass, createSession, createUser, insertRow } from './factories.js';
import { patchLesson, scheduleLesson, sellPackage } from './lessonFactories.js';
import { readInbox, reportPayment } from './notificationFactories.js';
import { NOW, requestAnonymously, requestAs, testServer, TODAY } from './testServer.js';
import { importedMemberships } from '../../src/models/imports.js';
import { deviceTokens } from '../../src/models/notifications.js';

/** Each value is stored by `createFamilyWithHistory` and by nothing else. */
export const PERSONAL_VALUES = {
  email: 'zoriana.private@example.com',
  displayName: 'Zoriana Vyshnevetska',
  phone: '+380671112233',
  childName: 'Marichka Vyshnevetska',
  childBirthDate: '2017-08-23',
  coachEnteredName: 'Pani Zoriana',
  coachEnteredPhone: '+380509998877',
  applicationNote: 'Allergic to chlorine',
  rejectReason: 'Needs a doctor certificate',
  progressNote: 'Afraid of deep water',
  absenceReason: 'Has chickenpox',
  chargeDescription: 'Swimsuit for Marichka',
  lessonCancelReason: 'Visiting her grandmother',
  deviceToken: 'device-token-of-zoriana',
  studentHash: 'hash-of-name-and-birth-date',
  signature: SIGNATURE_INPUT.signaturePng.slice(0, 200),
};

async function sendRequest(user, method, path, body = undefined) {
  const response = await requestAs(user)[method](path).send(body);
  if (!response.ok) throw new Error(`${method} ${path} failed with body=${response.text}`);
  return response.body;
}

export async function uploadPhoto(request) {
  const image = sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } });
  const content = await image.jpeg().toBuffer();
  await request.attach('file', content, 'photo.jpg');
}

/** Searches every table of every schema. Returns the names of the matching tables by key of `values`. */
export async function findStoredValues(values) {
  const { pool } = testServer.context;
  const { rows: tables } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
      where schemaname not in ('pg_catalog', 'information_schema') order by name`,
  );
  const tableNamesByKey = {};
  for (const { name } of tables) {
    const { rows } = await pool.query(`select stored_row::text from ${name} stored_row`);
    const content = JSON.stringify(rows);
    for (const [key, value] of Object.entries<string>(values)) {
      if (content.includes(value)) (tableNamesByKey[key] ??= []).push(name);
    }
  }
  return tableNamesByKey;
}

async function enrollThroughInvitation(parent, group) {
  const membership = await sendRequest(group.club.owner, 'post', '/students', {
    clubId: group.clubId,
    groupId: group.id,
    name: PERSONAL_VALUES.childName,
    birthDate: PERSONAL_VALUES.childBirthDate,
    guardianName: PERSONAL_VALUES.coachEnteredName,
    guardianPhone: PERSONAL_VALUES.coachEnteredPhone,
    guardianEmail: PERSONAL_VALUES.email,
  });
  const { code } = await createInvitation(group.club.owner, 'student', membership);
  await sendRequest(parent, 'post', '/invitations/accept', { code, claim: SIGNATURE_INPUT });
  await createInvitation(parent, 'guardian', { id: membership.participantId });
  return { ...membership, club: group.club };
}

async function addApplications(parent, { club, participantId }) {
  const input = {
    ...SIGNATURE_INPUT,
    groupId: (await createGroup({ club, name: 'Sharks' })).id,
    participantId,
    desiredStart: TODAY,
    note: PERSONAL_VALUES.applicationNote,
  };
  const { id } = await sendRequest(parent, 'post', '/applications', input);
  await sendRequest(club.owner, 'patch', `/applications/${id}`, {
    status: 'rejected',
    rejectReason: PERSONAL_VALUES.rejectReason,
  });
  await sendRequest(parent, 'post', '/applications', input);
}

async function addFinanceRecords(parent, membership) {
  const { id: membershipId, club } = membership;
  const charge = await sendRequest(club.owner, 'post', '/charges', {
    id: randomUUID(),
    membershipId,
    description: PERSONAL_VALUES.chargeDescription,
    amountMinor: 90_000,
    dueDate: TODAY,
  });
  await sendRequest(club.owner, 'post', '/payments', {
    id: randomUUID(),
    membershipId,
    amountMinor: 30_000,
    paymentDate: TODAY,
    method: 'cash',
  });
  await reportPayment(parent, charge).expect(201);
  await createPass(membership);
}

async function addClassRecords(parent, membership, group) {
  const { id: membershipId, club } = membership;
  const session = await createSession(group, { time: '11:00' });
  await sendRequest(club.owner, 'put', '/attendance', {
    marks: [{ sessionId: session.id, membershipId, mark: 'present', markedAt: NOW }],
  });
  await sendRequest(club.owner, 'post', '/progress-notes', {
    membershipId,
    text: PERSONAL_VALUES.progressNote,
  });
  const nextSession = await createSession(group, { date: '2027-03-15' });
  await sendRequest(parent, 'post', '/absence-notices', {
    membershipId,
    sessionId: nextSession.id,
    reason: PERSONAL_VALUES.absenceReason,
  });
  const lessonPackage = await sellPackage({ membership, payMode: 'upfront' });
  await patchLesson(await scheduleLesson(lessonPackage), {
    status: 'cancelled',
    cancelReason: PERSONAL_VALUES.lessonCancelReason,
  }).expect(200);
  await scheduleLesson(lessonPackage, { startsAt: '2027-03-19T14:00:00Z' });
}

/** Uses every feature that stores text about a parent or a child. E-mails stay in the queue. */
export async function createFamilyWithHistory() {
  const { email, displayName, phone, deviceToken, studentHash } = PERSONAL_VALUES;
  const parent = await createUser({ email, displayName, phone });
  await uploadPhoto(requestAs(parent).put('/me/photo'));
  await insertRow(deviceTokens, { value: deviceToken, platform: 'ios', loginId: parent.loginId });
  await sendRequest(parent, 'post', '/me/calendar');
  await sendRequest(parent, 'patch', '/me/notification-preferences', { announcements: false });
  await requestAnonymously().post('/auth/code/request').send({ email });

  const group = await createGroup();
  const membership = await enrollThroughInvitation(parent, group);
  await insertRow(importedMemberships, { membershipId: membership.id, studentHash, groupKey: '' });
  await addApplications(parent, membership);
  await addFinanceRecords(parent, membership);
  await addClassRecords(parent, membership, group);
  await readInbox(group.club.owner);
  return { parent, membership, club: group.club };
}
