import { announcements } from '../../../src/models/announcements.js';
import { applications } from '../../../src/models/applications.js';
import { clubPhotos } from '../../../src/models/clubs.js';
import { holidays } from '../../../src/models/holidays.js';
import { signatures } from '../../../src/models/memberships.js';
import { absenceNotices } from '../../../src/models/notices.js';
import { progressNotes } from '../../../src/models/progressNotes.js';
import { refreshClubListings } from '../../../src/services/discover/clubListings.js';
import { insertMark } from '../../support/attendanceFactories.js';
import { convertToPngDataUrl, createInvitation } from '../../support/enrollmentFactories.js';
import {
  addCoach,
  addGuardian,
  createCharge,
  createClub,
  createGroup,
  createMembership,
  createParticipant,
  createPassType,
  createSession,
  createUser,
  insertRow,
} from '../../support/factories.js';
import { postPass, postPayment } from '../../support/financeFactories.js';
import { scheduleLesson, sellPackage } from '../../support/lessonFactories.js';
import { readInbox, reportPayment } from '../../support/notificationFactories.js';
import { testServer, TODAY } from '../../support/testServer.js';

// Every private text is unique, so that a test can search responses for it.

let phoneCount = 0;

function createUniquePhone() {
  phoneCount += 1;
  return `+38067${String(phoneCount).padStart(7, '0')}`;
}

/** The e-mail is unverified, so that the user can call the verification operations. */
export function createNamedUser(displayName) {
  // Users choose their own roles, so no role may grant access.
  const roles = ['parent', 'coach'];
  return createUser({ displayName, roles, phone: createUniquePhone(), emailVerifiedAt: null });
}

async function createCatalog(label) {
  const owner = await createNamedUser(`${label} owner`);
  const club = await createClub({ owner, paymentDetails: `${label} payment details` });
  const coach = await addCoach(club, await createNamedUser(`${label} coach`));
  const unpublishedClub = await createClub({ owner, name: `${label} draft`, published: false });
  await addCoach(unpublishedClub, coach);
  const group = await createGroup({ club, slots: [{ weekday: 1, startTime: '17:00' }] });
  return {
    owner,
    coach,
    club,
    unpublishedClub,
    group,
    secondCoach: await addCoach(club),
    emptyGroup: await createGroup({ club }),
    archivedGroup: await createGroup({ club, archivedAt: new Date(TODAY) }),
    passType: await createPassType(group),
    photo: await insertRow(clubPhotos, { clubId: club.id, sortIndex: 0 }),
    session: await createSession(group),
    futureSession: await createSession(group, { date: '2027-03-12' }),
    holiday: await insertRow(holidays, {
      clubId: club.id,
      startDate: '2027-05-01',
      endDate: '2027-05-02',
    }),
  };
}

async function createFamily(label, { club, group }) {
  const guardian = await createNamedUser(`${label} guardian`);
  const child = await createParticipant({ guardian, name: `${label} child` });
  const applicant = await createParticipant({ guardian, name: `${label} applicant` });
  const insertSignature = (participant) =>
    insertRow(signatures, {
      clubId: club.id,
      participantId: participant.id,
      signerUserId: guardian.id,
      rulesVersion: 1,
      signaturePng: convertToPngDataUrl(Buffer.from(`${label} signature`)),
    });
  const signature = await insertSignature(child);
  return {
    guardian,
    child,
    applicant,
    signature,
    secondGuardian: await addGuardian(child),
    unenrolledChild: await createParticipant({ guardian, name: `${label} unenrolled child` }),
    membership: await createMembership({ group, participant: child, signatureId: signature.id }),
    unsignedMembership: await createMembership({ club, group: null, participant: child }),
    application: await insertRow(applications, {
      clubId: club.id,
      groupId: group.id,
      participantId: applicant.id,
      desiredStart: TODAY,
      note: `${label} application note`,
      signatureId: (await insertSignature(applicant)).id,
    }),
  };
}

async function createOtherMembers(label, { group }) {
  async function createMember(name, values) {
    const guardian = await createNamedUser(`${name} parent`);
    const participant = await createParticipant({ guardian, name: `${name} student` });
    return createMembership({ group, participant, ...values });
  }
  const unclaimedStudent = await createParticipant({
    guardian: null,
    name: `${label} unclaimed student`,
  });
  const enteredContact = { guardianPhone: createUniquePhone() };
  return {
    enteredContact,
    otherMembership: await createMember(`${label} other`),
    formerMembership: await createMember(`${label} former`, { status: 'left' }),
    unclaimedMembership: await createMembership({
      group,
      participant: unclaimedStudent,
      enteredContact,
    }),
  };
}

async function createLedger(label, { membership, guardian, passType }) {
  const charge = await createCharge(membership, {
    description: `${label} charge`,
    dueDate: '2027-03-01',
  });
  const lessonPackage = await sellPackage({ membership });
  return {
    charge,
    lessonPackage,
    lesson: await scheduleLesson(lessonPackage),
    payment: (await postPayment(membership, { amountMinor: 100 }).expect(201)).body,
    pass: (await postPass(membership, passType).expect(201)).body,
    paymentNotice: (await reportPayment(guardian, await createCharge(membership)).expect(201)).body,
  };
}

async function createMessages(
  label,
  { club, owner, guardian, child, membership, unclaimedMembership },
) {
  const parentIds = { clubId: club.id, membershipId: membership.id, authorId: owner.id };
  return {
    progressNote: await insertRow(progressNotes, { ...parentIds, text: `${label} progress note` }),
    announcement: await insertRow(announcements, { ...parentIds, text: `${label} announcement` }),
    absenceNotice: await insertRow(absenceNotices, {
      ...parentIds,
      startDate: TODAY,
      endDate: TODAY,
      reason: `${label} absence reason`,
      reportedBy: guardian.id,
    }),
    notification: (await readInbox(guardian))[0],
    studentInvitation: await createInvitation(owner, 'student', unclaimedMembership),
    guardianInvitation: await createInvitation(guardian, 'guardian', child),
    coachInvitation: await createInvitation(owner, 'coach', club),
  };
}

/** Creates a club with one record of every kind, and returns the records by name. */
export async function createClubRecords(label) {
  const records = {};
  for (const createRecords of [
    createCatalog,
    createFamily,
    createOtherMembers,
    createLedger,
    createMessages,
  ]) {
    Object.assign(records, await createRecords(label, records));
  }
  await insertMark(records.session, records.membership, 'absent');
  await refreshClubListings(testServer.context, [records.club.id]);
  return records;
}
