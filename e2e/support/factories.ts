import { readFileSync } from 'node:fs';
import path from 'node:path';

import moment from 'moment-timezone';

// Factories arrange data through the public API, as the given accounts.

const signatureFile = readFileSync(path.join(__dirname, 'signature.png'));
const SIGNATURE_PNG = `data:image/png;base64,${signatureFile.toString('base64')}`;

/** Returns the date `dayOffset` days from today in Kyiv. */
export function getKyivDate(dayOffset = 0) {
  return moment.tz('Europe/Kyiv').add(dayOffset, 'days').format('YYYY-MM-DD');
}

export function getKyivInstant(date, time) {
  return moment.tz(`${date}T${time}`, 'Europe/Kyiv').toISOString();
}

export function createGroup(coach, club, values = {}) {
  return coach.api.post('/groups', {
    clubId: club.id,
    name: 'Dolphins',
    ageMin: 6,
    ageMax: 14,
    capacity: 20,
    priceMinor: 120_000,
    priceUnit: 'month',
    slots: [{ weekday: 1, startTime: '17:00', durationMin: 60 }],
    ...values,
  });
}

export async function createPublishedClub(coach, { clubValues = {}, groupValues = {} } = {}) {
  const draftClub = await coach.api.post('/clubs', {
    name: 'Dnipro Swim School',
    description: 'Swimming for children in a 25-metre pool.',
    categories: ['sport'],
    activityAreas: ['swimming'],
    format: 'group',
    address: 'вулиця Хрещатик, 22, Київ',
    lat: 50.45,
    lng: 30.523,
    paymentDetails: 'UA213223130000026007233566001',
    rulesText: 'Arrive ten minutes early.',
    ...clubValues,
  });
  const group = await createGroup(coach, draftClub, groupValues);
  const club = await coach.api.patch(`/clubs/${draftClub.id}`, { published: true });
  return { club, group };
}

/** For scenes that share a database with Discover's, where the club must not be listed. */
export async function createUnpublishedClub(coach, options = {}) {
  const { club, group } = await createPublishedClub(coach, options);
  return { club: await coach.api.patch(`/clubs/${club.id}`, { published: false }), group };
}

export async function getOwnClubId(coach) {
  return (await coach.api.get('/me/clubs')).items[0].id;
}

/** Returns a weekly schedule whose next class is in three days. */
export function createSlotsAfterToday() {
  const weekday = moment(getKyivDate(3)).isoWeekday();
  return [{ weekday, startTime: '17:00', durationMin: 60 }];
}

export function createExtraSession(coach, group, { dayOffset = 0, time }) {
  const startsAt = getKyivInstant(getKyivDate(dayOffset), time);
  return coach.api.post('/sessions', { groupId: group.id, startsAt, durationMin: 60 });
}

export function createChild(parent, values = {}) {
  return parent.api.post('/participants', {
    name: 'Sofia Melnyk',
    birthDate: '2016-05-20',
    isSelf: false,
    ...values,
  });
}

export function submitApplication(parent, { group, child, desiredStart = getKyivDate() }) {
  return parent.api.post('/applications', {
    groupId: group.id,
    participantId: child.id,
    desiredStart,
    note: '',
    rulesVersion: 1,
    rulesAccepted: true,
    signaturePng: SIGNATURE_PNG,
  });
}

/** Adds a child to `parent`, applies to `group` and accepts as `coach`. */
export async function enrollChild({
  coach,
  parent,
  group,
  childValues = {},
  joinDate = getKyivDate(),
}) {
  const child = await createChild(parent, childValues);
  const application = await submitApplication(parent, { group, child, desiredStart: joinDate });
  const { membershipId } = await coach.api.patch(`/applications/${application.id}`, {
    status: 'accepted',
  });
  return { child, membershipId };
}
