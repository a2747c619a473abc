import { SIGNATURE_INPUT } from '../../support/enrollmentFactories.js';
import { TODAY } from '../../support/testServer.js';
import {
  COACHES,
  FORMER_MEMBER_AND_COACHES,
  GUARDIAN,
  GUARDIAN_AND_COACHES,
  OWNER,
  SIGNED_IN,
} from '../support/actors.js';
import { targetRecord } from '../support/inputs.js';

const INVITATION_TARGETS = { student: 'unclaimedMembership', guardian: 'child', coach: 'club' };

function targetInvitations(kind, requestPart) {
  return (records) => ({ [requestPart]: { kind, targetId: records[INVITATION_TARGETS[kind]].id } });
}

function changeStatus(recordName, status, values = {}) {
  return targetRecord(recordName, { body: { status, ...values } });
}

export const ENROLLMENT_ACCESS = {
  createApplication: [
    GUARDIAN,
    ({ emptyGroup, child }) => ({
      body: {
        ...SIGNATURE_INPUT,
        groupId: emptyGroup.id,
        participantId: child.id,
        desiredStart: TODAY,
      },
    }),
  ],
  listMyApplications: [SIGNED_IN],
  listClubApplications: [COACHES, targetRecord('club')],
  getApplication: [GUARDIAN_AND_COACHES, targetRecord('application')],
  'updateApplication to accept': [COACHES, changeStatus('application', 'accepted')],
  'updateApplication to reject': [
    COACHES,
    changeStatus('application', 'rejected', { rejectReason: 'Too young' }),
  ],
  'updateApplication to withdraw': [GUARDIAN, changeStatus('application', 'withdrawn')],

  getSignedRules: [GUARDIAN_AND_COACHES, targetRecord('membership')],
  signRules: [GUARDIAN, targetRecord('unsignedMembership', { body: SIGNATURE_INPUT })],

  listMyMemberships: [SIGNED_IN],
  addStudent: [
    COACHES,
    ({ club, group }) => ({ body: { clubId: club.id, groupId: group.id, name: 'Marko' } }),
  ],
  createMembership: [
    COACHES,
    ({ club, emptyGroup, child }) => ({
      body: { clubId: club.id, groupId: emptyGroup.id, participantId: child.id },
    }),
  ],
  getMembership: [GUARDIAN_AND_COACHES, targetRecord('membership')],
  'getMembership after leaving': [FORMER_MEMBER_AND_COACHES, targetRecord('formerMembership')],
  'updateMembership to pause': [COACHES, changeStatus('membership', 'paused')],
  'updateMembership to resume': [COACHES, changeStatus('formerMembership', 'active')],
  'updateMembership to leave': [GUARDIAN_AND_COACHES, changeStatus('membership', 'left')],
  'updateMembership to transfer': [
    COACHES,
    ({ membership, emptyGroup }) => ({
      params: { id: membership.id },
      body: { groupId: emptyGroup.id },
    }),
  ],
  updateUnclaimedStudent: [
    COACHES,
    targetRecord('unclaimedMembership', { body: { name: 'Marko' } }),
  ],
  listInvitableStudents: [COACHES, targetRecord('club')],
  listFormerStudents: [COACHES, targetRecord('club')],
  previewFirstCharge: [COACHES, targetRecord('group', { query: { startDate: TODAY } })],

  'createInvitation for a student': [COACHES, targetInvitations('student', 'body')],
  'createInvitation for a guardian': [GUARDIAN, targetInvitations('guardian', 'body')],
  'createInvitation for a coach': [OWNER, targetInvitations('coach', 'body')],
  'listInvitations for a student': [COACHES, targetInvitations('student', 'query')],
  'listInvitations for a guardian': [GUARDIAN, targetInvitations('guardian', 'query')],
  'listInvitations for a coach': [OWNER, targetInvitations('coach', 'query')],
  'revokeInvitation for a student': [COACHES, targetRecord('studentInvitation')],
  'revokeInvitation for a guardian': [GUARDIAN, targetRecord('guardianInvitation')],
  'revokeInvitation for a coach': [OWNER, targetRecord('coachInvitation')],
  // The code is the credential. It invites to a club that no actor coaches.
  previewInvitation: [
    SIGNED_IN,
    ({ credentials }) => ({ query: { code: credentials.invitationCode } }),
  ],
  acceptInvitation: [
    SIGNED_IN,
    ({ credentials }) => ({ body: { code: credentials.invitationCode } }),
  ],
  'acceptInvitation for an existing child': [
    GUARDIAN,
    ({ studentInvitation, unenrolledChild }) => ({
      body: {
        code: studentInvitation.code,
        claim: { ...SIGNATURE_INPUT, participantId: unenrolledChild.id },
      },
    }),
  ],
};
