import { randomUUID } from 'node:crypto';

import { testServer, TODAY } from './testServer.js';
import { logins } from '../../src/models/auth.js';
import { clubCoaches, clubRules, clubs } from '../../src/models/clubs.js';
import { enteredContacts } from '../../src/models/enteredContacts.js';
import { charges } from '../../src/models/finance.js';
import { groups, passTypes, scheduleSlots } from '../../src/models/groups.js';
import { membershipPeriods, memberships } from '../../src/models/memberships.js';
import { guardians, participants } from '../../src/models/participants.js';
import { passes } from '../../src/models/passes.js';
import { sessions } from '../../src/models/sessions.js';
import { users } from '../../src/models/users.js';
import { convertToInstant } from '../../src/utils/dates.js';

// Factories insert rows directly. Each creates the parents that it is not given and returns them
// with the row: `membership.club.owner`, `membership.guardian`.

export async function insertRow(table, values) {
  const { database, clock } = testServer.context;
  const [row] = await database
    .insert(table)
    .values({ createdAt: clock.getNow(), ...values })
    .returning();
  return row;
}

export async function createUser(values = {}) {
  const user = await insertRow(users, {
    email: `${randomUUID()}@example.com`,
    emailVerifiedAt: testServer.context.clock.getNow(),
    displayName: 'Iryna Melnyk',
    roles: ['parent'],
    language: 'en',
    ...values,
  });
  const login = await insertRow(logins, { userId: user.id });
  return { ...user, loginId: login.id };
}

export async function addGuardian(participant, user = undefined) {
  user ??= await createUser();
  await insertRow(guardians, { participantId: participant.id, userId: user.id });
  return user;
}

/** `guardian: null` creates a student without an account. */
export async function createParticipant({ guardian, ...values } = {}) {
  if (guardian === undefined) guardian = await createUser();
  const participant = await insertRow(participants, {
    ownerUserId: guardian?.id,
    name: 'Sofia Melnyk',
    birthDate: '2016-05-20',
    ...values,
  });
  if (guardian) await addGuardian(participant, guardian);
  return { ...participant, guardian };
}

export async function createClub({ owner, rulesText = 'Arrive on time.', ...values } = {}) {
  owner ??= await createUser({ displayName: 'Olena Koval', roles: ['coach'] });
  const club = await insertRow(clubs, {
    ownerUserId: owner.id,
    name: 'Dnipro Swim School',
    categories: ['sport'],
    activityAreas: ['swimming'],
    address: 'вулиця Хрещатик, 22, Київ',
    lat: 50.45,
    lng: 30.523,
    paymentDetails: 'UA213223130000026007233566001',
    published: true,
    updatedAt: testServer.context.clock.getNow(),
    ...values,
  });
  await insertRow(clubCoaches, { clubId: club.id, userId: owner.id, role: 'owner' });
  await insertRow(clubRules, { clubId: club.id, version: club.rulesVersion, text: rulesText });
  return { ...club, owner };
}

export async function addCoach(club, user = undefined) {
  user ??= await createUser({ displayName: 'Andrii Bondar', roles: ['coach'] });
  await insertRow(clubCoaches, { clubId: club.id, userId: user.id, role: 'coach' });
  return user;
}

export async function createGroup({ club, slots = [], ...values } = {}) {
  club ??= await createClub();
  const group = await insertRow(groups, {
    clubId: club.id,
    name: 'Dolphins',
    ageMin: 6,
    ageMax: 12,
    capacity: 20,
    priceMinor: 120_000,
    priceUnit: 'month',
    ...values,
  });
  const slotRows = await Promise.all(
    slots.map((slot) => insertRow(scheduleSlots, { groupId: group.id, durationMin: 60, ...slot })),
  );
  return { ...group, club, slots: slotRows };
}

export function createPassType(group, values = {}) {
  return insertRow(passTypes, {
    clubId: group.clubId,
    groupId: group.id,
    name: '4-visit pass',
    visits: 4,
    validDays: 30,
    priceMinor: 70_000,
    ...values,
  });
}

/** `group: null` creates a membership for individual lessons. */
export async function createMembership({
  club,
  group,
  participant,
  enteredContact,
  ...values
} = {}) {
  club ??= group?.club ?? (await createClub());
  if (group === undefined) group = await createGroup({ club });
  participant ??= await createParticipant();
  const membership = await insertRow(memberships, {
    clubId: club.id,
    groupId: group?.id,
    participantId: participant.id,
    joinDate: '2027-01-01',
    ...values,
  });
  await insertRow(membershipPeriods, {
    membershipId: membership.id,
    groupId: membership.groupId,
    status: membership.status,
    startDate: membership.joinDate,
  });
  if (enteredContact) {
    await insertRow(enteredContacts, {
      clubId: club.id,
      participantId: participant.id,
      ...enteredContact,
    });
  }
  return { ...membership, club, group, participant, guardian: participant.guardian };
}

export function createSession(group, { date = TODAY, time = '17:00', ...values } = {}) {
  return insertRow(sessions, {
    clubId: group.clubId,
    groupId: group.id,
    date,
    startsAt: convertToInstant(date, time, group.club.timeZone),
    durationMin: 60,
    ...values,
  });
}

export function createCharge(membership, values = {}) {
  return insertRow(charges, {
    clubId: membership.clubId,
    membershipId: membership.id,
    chargeType: 'manual',
    description: 'Tournament fee',
    amountMinor: 50_000,
    dueDate: TODAY,
    ...values,
  });
}

export function createPass(membership, { visits = 4, ...values } = {}) {
  return insertRow(passes, {
    clubId: membership.clubId,
    membershipId: membership.id,
    name: '4-visit pass',
    visits,
    visitsLeft: visits,
    validFrom: '2027-03-01',
    validTo: '2027-03-30',
    ...values,
  });
}
