import {
  COACHES,
  FORMER_MEMBER_AND_COACHES,
  GUARDIAN,
  GUARDIAN_AND_COACHES,
  MEMBERS_AND_COACHES,
} from './actors.js';

function listFamilyValues({ participant, guardian }) {
  return [participant.name, guardian.displayName, guardian.email, guardian.phone];
}

function listClubValues(records) {
  const unclaimedStudent = records.unclaimedMembership.participant;
  const valuesByReaders = [
    [GUARDIAN, [records.unenrolledChild.name]],
    [GUARDIAN_AND_COACHES, listFamilyValues(records.membership)],
    [GUARDIAN_AND_COACHES, [records.applicant.name, records.application.note]],
    [GUARDIAN_AND_COACHES, [records.signature.signaturePng, records.charge.description]],
    [GUARDIAN_AND_COACHES, [records.progressNote.text, records.absenceNotice.reason]],
    [['otherFamily', ...COACHES], listFamilyValues(records.otherMembership)],
    [FORMER_MEMBER_AND_COACHES, listFamilyValues(records.formerMembership)],
    [MEMBERS_AND_COACHES, [records.club.paymentDetails, records.announcement.text]],
    [COACHES, [unclaimedStudent.name, records.enteredContact.guardianPhone]],
    [COACHES, [records.owner.email, records.owner.phone, records.unpublishedClub.name]],
  ];
  return valuesByReaders.flatMap(([readers, values]) =>
    values.map((value) => ({ value, readers })),
  );
}

/** Returns each private text of the fixture with the actors who may read it. */
export function listPrivateValues({ records, foreignRecords }) {
  const foreignValues = listClubValues(foreignRecords).map(({ value, readers }) => ({
    value,
    readers: readers.includes('owner') ? ['otherClubCoach'] : [],
  }));
  return [...listClubValues(records), ...foreignValues];
}

/** Returns the private texts in `response` that `actor` may not read. */
export function findLeakedValues(fixture, actor, response) {
  return listPrivateValues(fixture)
    .filter(({ value, readers }) => !readers.includes(actor) && response.text?.includes(value))
    .map(({ value }) => value);
}
